import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { type AndroidProject, EXTRACTION_RULES_RESOURCE } from './androidChecks';
import { PROJECT_DIRECTORY, runExpoCommand } from './expoCommands';
import type { IosProject, PropertyList } from './iosChecks';
import { parseXmlElements, type XmlElement } from './xmlElements';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const IOS_TARGET_NAME = 'Evenswell';
/** Some libraries select AndroidManifestNew.xml from their build script. */
const LIBRARY_MANIFEST_PATHS = [
  'src/release/AndroidManifest.xml',
  'src/main/AndroidManifest.xml',
  'src/main/AndroidManifestNew.xml',
];

/** Prebuilds a copy of the project, since prebuild replaces android/ and ios/ in its directory. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction'
  );
  runExpoCommand('cli', ['prebuild', outputDirectory, '--no-install']);
}

/** A file that does not exist has no elements. */
async function readXmlFile(directory: string, relativePath: string): Promise<XmlElement[]> {
  const filePath = path.join(directory, relativePath);
  return existsSync(filePath) ? parseXmlElements(readFileSync(filePath, 'utf8')) : [];
}

export async function readAndroidProject(
  prebuildDirectory: string,
  librarySourceDirectories: string[]
): Promise<AndroidProject> {
  const sourceDirectory = path.join(prebuildDirectory, 'android/app/src');
  const propertiesPath = path.join(prebuildDirectory, 'android/gradle.properties');
  const minSdkMatch = /^android\.minSdkVersion=(\d+)$/m.exec(readFileSync(propertiesPath, 'utf8'));
  return {
    releaseManifest: await readXmlFile(sourceDirectory, 'release/AndroidManifest.xml'),
    mainManifest: await readXmlFile(sourceDirectory, 'main/AndroidManifest.xml'),
    libraryManifests: await Promise.all(
      librarySourceDirectories.flatMap((directory) =>
        LIBRARY_MANIFEST_PATHS.map((manifestPath) => readXmlFile(directory, manifestPath))
      )
    ),
    extractionRules: await readXmlFile(
      sourceDirectory,
      `main/res/${EXTRACTION_RULES_RESOURCE}.xml`
    ),
    minSdkVersion: Number(minSdkMatch?.[1]),
  };
}

export function readIosProject(prebuildDirectory: string): IosProject {
  const targetDirectory = path.join(prebuildDirectory, 'ios', IOS_TARGET_NAME);
  const readPropertyList = (fileName: string): PropertyList =>
    plist.parse(readFileSync(path.join(targetDirectory, fileName), 'utf8'));
  return {
    infoPlist: readPropertyList('Info.plist'),
    entitlements: readPropertyList(`${IOS_TARGET_NAME}.entitlements`),
  };
}
