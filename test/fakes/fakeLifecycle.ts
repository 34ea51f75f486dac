import { createEmitter } from '@/lib/emitter';

export function createFakeLifecycle() {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onForegroundChange: changes.subscribe,
    setForeground(value: boolean) {
      isForeground = value;
      changes.emit(value);
    },
  };
}
