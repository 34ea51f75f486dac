import { XML } from 'expo/config-plugins';

export type XmlAttributes = Record<string, string | undefined>;

/** `path` is the element's tag preceded by those of its ancestors, as in `manifest/application`. */
export type XmlElement = { path: string; attributes: XmlAttributes };

/** The parser keeps attributes under `$`, text under `_`, and gives a bare element as a string. */
function flattenNode(path: string, node: XML.XMLValue | undefined): XmlElement[] {
  if (Array.isArray(node)) return node.flatMap((sibling) => flattenNode(path, sibling));
  if (typeof node !== 'object' || node === null) return [{ path, attributes: {} }];
  const descendants = Object.entries(node)
    .filter(([key]) => key !== '$' && key !== '_')
    .flatMap(([tag, children]) => flattenNode(`${path}/${tag}`, children));
  return [{ path, attributes: (node.$ ?? {}) as XmlAttributes }, ...descendants];
}

export async function parseXmlElements(text: string): Promise<XmlElement[]> {
  const document = await XML.parseXMLAsync(text);
  return Object.entries(document).flatMap(([tag, root]) => flattenNode(tag, root));
}

/** Returns the attributes of every element at one of `paths`. */
export function selectAttributes(
  elements: readonly XmlElement[],
  ...paths: string[]
): XmlAttributes[] {
  return elements.filter(({ path }) => paths.includes(path)).map(({ attributes }) => attributes);
}
