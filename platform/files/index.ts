import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '@/lib/services';

import { createFileService } from './fileService';

export function createDeviceFiles(): FileService {
  return createFileService({ File, Directory, Paths, shareAsync, getDocumentAsync });
}
