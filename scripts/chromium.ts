import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

/** Returns the `CHROMIUM_PATH` setting, or else the first Chromium or Chrome on `PATH`. */
export function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist.`);
  }

  const directories = (process.env.PATH ?? '').split(path.delimiter).filter(Boolean);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  ).find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(
    `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. ` +
      'Install Chromium, or set CHROMIUM_PATH to its executable.'
  );
}
