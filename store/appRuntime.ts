import { runDetached } from '@/lib/logger';
import type { AppServices } from '@/lib/services';
import { createNarrator, type Narrator } from '@/lib/speech/narrator';

import { createCalendarStore, type CalendarStore } from './calendarStore';
import { createDataStores, type DataStores } from './dataStores';
import { createHeartStore, type HeartStore } from './heartStore';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSummaryStore, type SummaryStore } from './summaryStore';

export type AppStores = DataStores & {
  calendar: CalendarStore;
  heart: HeartStore;
  reminder: ReminderStore;
  session: SessionStore;
  summary: SummaryStore;
};

export type AppRuntime = { services: AppServices; stores: AppStores; narrator: Narrator };

/** Checks the sources at launch, on return to the foreground, and when the sensor changes. */
function trackAvailability(services: AppServices, { heart, settings }: AppStores): void {
  function refreshAvailability(): void {
    runDetached('refreshAvailability', heart.getState().refreshAvailability());
  }

  function applySensorId(): void {
    services.heartSources.bluetooth.setSensorId(settings.getState().settings.pairedSensorId);
    refreshAvailability();
  }

  applySensorId();
  settings.subscribe((state, previous) => {
    if (state.settings.pairedSensorId !== previous.settings.pairedSensorId) applySensorId();
  });
  services.lifecycle.onForegroundChange((isForeground) => {
    if (isForeground) refreshAvailability();
  });
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const narrator = createNarrator(services);
  const dataStores = createDataStores(services);
  const heart = createHeartStore(services);
  const summary = createSummaryStore(dataStores.practice);
  const stores = {
    ...dataStores,
    heart,
    summary,
    calendar: createCalendarStore(services),
    reminder: createReminderStore(services, dataStores),
    session: createSessionStore(services, narrator, { ...dataStores, heart, summary }),
  };
  trackAvailability(services, stores);
  return { services, stores, narrator };
}
