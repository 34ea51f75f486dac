import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { browserServices } from './browserServices';
import { DevShell } from './panel/DevShell';

registerApp(browserServices, DevShell);
