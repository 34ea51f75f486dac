import { createEmitter } from '@/lib/emitter';
import { createLifecycle } from '@/platform/lifecycle';

test('inactive counts as background, and each change is reported once', () => {
  const statuses = createEmitter<'active' | 'inactive' | 'background'>();
  const lifecycle = createLifecycle({
    currentState: 'unknown',
    addEventListener: (_type, listener) => ({ remove: statuses.subscribe(listener) }),
  });
  const listener = jest.fn();
  lifecycle.onForegroundChange(listener);
  expect(lifecycle.isForeground()).toBe(true);
  (['active', 'inactive', 'background', 'inactive', 'active'] as const).forEach(statuses.emit);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});
