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
    // Escape stands in for Android's Back button. An open dialog handles the key itself.
    interceptBackPress(listener) {
      function handleKey(event: KeyboardEvent): void {
        if (event.key !== 'Escape' || document.querySelector('[aria-modal]')) return;
        event.stopPropagation();
        listener();
      }
      addEventListener('keyup', handleKey, { capture: true });
      return () => removeEventListener('keyup', handleKey, { capture: true });
    },
    announceMessage(message) {
      liveRegion.dataset.message = message;
    },
  };
}
