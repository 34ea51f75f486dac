/**
 * Keeps the router from following links. The only supported link is Quick Reset, which the
 * shortcut service delivers to the session store.
 */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}
