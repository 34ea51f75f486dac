/** Returns one violation for each item that is in only one of `actual` and `expected`. */
export function compareSets(
  itemKind: string,
  actual: readonly string[],
  expected: readonly string[]
): string[] {
  const unexpected = actual.filter((item) => !expected.includes(item));
  const missing = expected.filter((item) => !actual.includes(item));
  return [
    ...unexpected.map((item) => `Unexpected ${itemKind}: ${item}`),
    ...missing.map((item) => `Missing ${itemKind}: ${item}`),
  ];
}

export function compareValues(name: string, actual: unknown, expected: unknown): string[] {
  if (actual === expected) return [];
  return [`${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];
}
