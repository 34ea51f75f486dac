import path from 'node:path';

import { computeSum } from '@/lib/math';

import type { ExportedAsset, ExportedBundle } from './bundleChecks';

function formatRow(label: string, sizeBytes: number): string {
  return `  ${label.padEnd(28)}${String(Math.round(sizeBytes / 1000)).padStart(6)} kB`;
}

function sumSizes(assets: ExportedAsset[]): number {
  return computeSum(assets.map(({ sizeBytes }) => sizeBytes));
}

/** Returns a row for the JavaScript, one for each asset type, and the total. */
export function formatSizeReport({ sizeBytes, modulePaths, assets }: ExportedBundle): string {
  const extensions = [...new Set(assets.map(({ fileName }) => path.extname(fileName)))].sort();
  return [
    formatRow(`JavaScript (${modulePaths.length} modules)`, sizeBytes),
    ...extensions.map((extension) => {
      const group = assets.filter(({ fileName }) => path.extname(fileName) === extension);
      return formatRow(`${extension} (${group.length})`, sumSizes(group));
    }),
    formatRow('Total', sizeBytes + sumSizes(assets)),
  ].join('\n');
}
