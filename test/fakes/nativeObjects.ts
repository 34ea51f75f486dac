import type { EventSubscription } from 'react-native';

import type { Emitter } from '@/lib/emitter';

/** Type-checks the members that a fake implements, and leaves the others undefined. */
export function createPartial<Type>(members: Partial<Type>) {
  return members as Type;
}

/** Exposes `emitter` in the `addListener` style of native modules. */
export function createSubscriber<Event>(emitter: Emitter<Event>) {
  return (listener: (event: Event) => void) =>
    createPartial<EventSubscription>({ remove: emitter.subscribe(listener) });
}
