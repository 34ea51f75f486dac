export function createFakeSystem() {
  const backListeners: (() => void)[] = [];
  const announcements: string[] = [];
  const openedUrls: string[] = [];
  return {
    announcements,
    openedUrls,
    openSettings: async () => void openedUrls.push('app-settings:'),
    openUrl: async (url: string) => void openedUrls.push(url),
    getRegionCode: () => 'GB',
    announceMessage: (message: string) => void announcements.push(message),
    interceptBackPress(listener: () => void) {
      backListeners.push(listener);
      return () => void backListeners.splice(backListeners.indexOf(listener), 1);
    },
    /** Returns false when no screen intercepts Back. */
    pressBack() {
      const listener = backListeners.at(-1);
      listener?.();
      return listener !== undefined;
    },
  };
}
