import { createFakeShortcuts } from '@/dev/fakeShortcuts';
import { deferRequestsUntilForeground } from '@/platform/shortcuts/foregroundDelivery';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createFakeLifecycle } from '@/test/fakes/fakeLifecycle';

test('a request is delivered once, after the activity has stopped changing state', () => {
  const [clock, lifecycle, shortcuts] = [
    createFakeClock(),
    createFakeLifecycle(),
    createFakeShortcuts(),
  ];
  const listener = jest.fn();
  deferRequestsUntilForeground(shortcuts, { clock, lifecycle }).onQuickResetRequest(listener);
  shortcuts.requestQuickReset();
  for (const [isForeground, durationMs] of [
    [false, 90_000],
    [true, 100],
    [false, 20],
    [true, 399],
  ] as const) {
    lifecycle.setForeground(isForeground);
    clock.advanceTime(durationMs);
  }
  expect(listener).not.toHaveBeenCalled();

  clock.advanceTime(1);
  lifecycle.setForeground(false);
  lifecycle.setForeground(true);
  clock.advanceTime(1000);
  expect(listener).toHaveBeenCalledTimes(1);
});
