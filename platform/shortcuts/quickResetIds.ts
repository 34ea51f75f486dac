/** Identifies both the notification action and the launcher shortcut. */
export const QUICK_RESET_ACTION_ID = 'quickReset';

const QUICK_RESET_URL = /^evenswell:\/{2,3}quick-reset\/?([?#]|$)/i;

export function isQuickResetUrl(url: string): boolean {
  return QUICK_RESET_URL.test(url);
}
