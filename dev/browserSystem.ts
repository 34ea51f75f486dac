import type { SystemService } from '@/lib/services';

function createLiveRegion(): HTMLElement {
  const region = document.createElement('div');
  region.id = 'announcements';
  region.role = 'status';
  return document.body.appendChild(region);
}

export function createBrowserSystem(): SystemService {
  const liveRegion = createLiveRegion();
  return {
    async openSettings() {
      alert(
        'A phone opens its settings here. In a browser, use the site settings or the dev panel.'
      );
    },
    async openUrl(url) {
      location.assign(url);
    },
    getRegionCode: () => navigator.language.match(/-([A-Z]{2})\b/)?.[1] ?? null,
    interceptBackPress(listener) {
      function handleNavigation(event: NavigateEvent): void {
        if (event.navigationType !== 'traverse' || !event.userInitiated) return;
        event.preventDefault();
        listener();
      }
      navigation.addEventListener('navigate', handleNavigation);
      return () => navigation.removeEventListener('navigate', handleNavigation);
    },
    announceMessage(message) {
      liveRegion.ariaLabel = message;
    },
  };
}
