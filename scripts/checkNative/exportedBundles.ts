import { statSync } from 'node:fs';
import path from 'node:path';

import type { ExportedBundle } from './bundleChecks';
import { runExpoCommand } from './expoCommands';
import { readJsonFile } from './jsonFile';
import { NATIVE_PLATFORMS, type NativePlatform } from './platforms';

type ExportMetadata = {
  fileMetadata: Record<NativePlatform, { bundle: string; assets: { path: string; ext: string }[] }>;
};
type AssetMap = Record<string, { name: string; fileHashes: string[] }>;

export function exportBundles(outputDirectory: string): void {
  runExpoCommand('cli', [
    'export',
    ...NATIVE_PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    outputDirectory,
    // The Hermes compiler has no binary for Linux on Arm.
    '--no-bytecode',
    '--dump-assetmap',
    '--source-maps',
  ]);
}

export function readExportedBundle(
  exportDirectory: string,
  platform: NativePlatform
): ExportedBundle {
  const metadata = readJsonFile<ExportMetadata>(exportDirectory, 'metadata.json');
  const assetRecords = Object.values(readJsonFile<AssetMap>(exportDirectory, 'assetmap.json'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const getSizeBytes = (relativePath: string): number =>
    statSync(path.join(exportDirectory, relativePath)).size;

  return {
    sizeBytes: getSizeBytes(bundle),
    modulePaths: readJsonFile<{ sources: string[] }>(exportDirectory, `${bundle}.map`).sources,
    assets: assets.map((asset) => {
      // An exported asset is named after the hash of its content.
      const hash = path.basename(asset.path);
      const name = assetRecords.find(({ fileHashes }) => fileHashes.includes(hash))?.name ?? hash;
      return { fileName: `${name}.${asset.ext}`, sizeBytes: getSizeBytes(asset.path) };
    }),
  };
}
