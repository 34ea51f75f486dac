import { selectAttributes, type XmlAttributes, type XmlElement } from './xmlElements';

const PERMISSION_PATHS = ['manifest/uses-permission', 'manifest/uses-permission-sdk-23'];

function mergeDeclarations(manifests: readonly XmlElement[][], path: string): XmlAttributes[] {
  const overriddenNames = new Set<string | undefined>();
  const declarations: XmlAttributes[] = [];
  for (const manifest of manifests) {
    const candidates = selectAttributes(manifest, path).filter(
      (attributes) => !overriddenNames.has(attributes['android:name'])
    );
    for (const attributes of candidates) {
      const marker = attributes['tools:node'];
      if (marker !== 'remove') declarations.push(attributes);
      if (marker === 'remove' || marker === 'replace') {
        overriddenNames.add(attributes['android:name']);
      }
    }
  }
  return declarations;
}

/**
 * Returns the permission declarations that take part in Gradle's merge of `manifests`, which are
 * ordered from highest to lowest priority. A `tools:node` marker overrides only the declarations
 * with the same tag and name in manifests of lower priority.
 */
export function mergePermissions(manifests: readonly XmlElement[][]): XmlAttributes[] {
  return PERMISSION_PATHS.flatMap((path) => mergeDeclarations(manifests, path));
}
