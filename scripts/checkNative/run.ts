import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './androidChecks';
import { listNativeDependencies, resolveLinkedLibraries } from './autolinking';
import { checkBundle } from './bundleChecks';
import { exportBundles, readExportedBundle } from './exportedBundles';
import { checkIosProject } from './iosChecks';
import { checkLinkedPackages } from './linkChecks';
import { generateNativeProjects, readAndroidProject, readIosProject } from './nativeProjects';
import { NATIVE_PLATFORMS } from './platforms';
import { formatSizeReport } from './sizeReport';

function reportViolations(subject: string, violations: string[]): void {
  console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${subject}`);
  violations.forEach((violation) => console.log(`  ${violation}`));
  if (violations.length > 0) process.exitCode = 1;
}

async function checkNativeProjects(directory: string): Promise<void> {
  console.log('Generating the native projects');
  generateNativeProjects(directory);
  for (const platform of NATIVE_PLATFORMS) {
    const { packageNames, androidSourceDirectories } = resolveLinkedLibraries(platform);
    reportViolations(
      `${platform} autolinking (${packageNames.length} libraries)`,
      checkLinkedPackages(listNativeDependencies(platform), packageNames)
    );
    reportViolations(
      `${platform} project`,
      platform === 'android'
        ? checkAndroidProject(await readAndroidProject(directory, androidSourceDirectories))
        : checkIosProject(readIosProject(directory))
    );
  }
}

function checkExportedBundles(directory: string): void {
  console.log('Exporting the bundles');
  exportBundles(directory);
  for (const platform of NATIVE_PLATFORMS) {
    const bundle = readExportedBundle(directory, platform);
    reportViolations(`${platform} bundle`, checkBundle(bundle));
    console.log(formatSizeReport(bundle));
  }
}

async function runChecks(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'evenswell-native-'));
  try {
    await checkNativeProjects(path.join(temporaryDirectory, 'prebuild'));
    checkExportedBundles(path.join(temporaryDirectory, 'export'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

runChecks().catch((error: unknown) => {
  console.error(error instanceof Error ? error.stack : error);
  process.exitCode = 1;
});
