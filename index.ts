import '@expo/metro-runtime';

import { createDeviceServices } from '@/platform/deviceServices';

import { registerApp } from './registerApp';

registerApp(createDeviceServices());
