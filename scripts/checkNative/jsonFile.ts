import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readJsonFile<Content>(...pathSegments: string[]): Content {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}
