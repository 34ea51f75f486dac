import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCommand } from './expoCommands';
import { readJsonFile } from './jsonFile';
import type { NativePlatform } from './platforms';

type ExpoModules = { modules: { packageName: string; projects?: { sourceDir: string }[] }[] };
type ReactNativeModules = {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
};

export type LinkedLibraries = { packageNames: string[]; androidSourceDirectories: string[] };

const BUILD_FILES: Record<NativePlatform, { directories: string[]; namePattern: RegExp }> = {
  android: { directories: ['android'], namePattern: /^build\.gradle(\.kts)?$/ },
  ios: { directories: ['.', 'ios', 'apple'], namePattern: /\.podspec$/ },
};

function hasNativeCode(packageName: string, platform: NativePlatform): boolean {
  const { directories, namePattern } = BUILD_FILES[platform];
  return directories
    .map((directory) => path.join(PROJECT_DIRECTORY, 'node_modules', packageName, directory))
    .filter((directory) => existsSync(directory))
    .some((directory) => readdirSync(directory).some((name) => namePattern.test(name)));
}

/** Omits react-native, which the project template links itself. */
export function listNativeDependencies(platform: NativePlatform): string[] {
  const manifest = readJsonFile<{ dependencies: object }>(PROJECT_DIRECTORY, 'package.json');
  return Object.keys(manifest.dependencies).filter(
    (name) => name !== 'react-native' && hasNativeCode(name, platform)
  );
}

/** Runs the two autolinking queries that Gradle and CocoaPods run during a build. */
export function resolveLinkedLibraries(platform: NativePlatform): LinkedLibraries {
  const runQuery = <Result>(command: string): Result =>
    JSON.parse(runExpoCommand('autolinking', [command, '--platform', platform, '--json']));
  const { modules } = runQuery<ExpoModules>('resolve');
  const { dependencies } = runQuery<ReactNativeModules>('react-native-config');

  const androidProjects = [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return {
    packageNames: [
      ...new Set([...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)]),
    ],
    androidSourceDirectories: androidProjects.map(({ sourceDir }) => sourceDir),
  };
}
