import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { RuntimeContext } from '@/hooks/useRuntime';
import { createFakeApp, type FakeAppOptions } from '@/test/fakes/fakeApp';

/** Runs `action`, then lets promises, navigation and transitions settle. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    await action();
  });
  await act(async () => jest.advanceTimersByTime(500));
}

export function pressControl(name: string | RegExp, role = 'button') {
  return runAndSettle(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
}

export function openTab(name: string) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function renderApp(options?: FakeAppOptions) {
  const app = createFakeApp(options);
  const { getPathname } = renderRouter('./app', {
    wrapper: ({ children }) => <RuntimeContext value={app.runtime}>{children}</RuntimeContext>,
  });
  await runAndSettle(() => app.runSeconds(0));
  return {
    ...app,
    getPathname,
    runSeconds: (seconds: number) => runAndSettle(() => app.runSeconds(seconds)),
    /** Jumps ahead as stalled timers do, which is much quicker than `runSeconds`. */
    skipSeconds: (seconds: number) =>
      runAndSettle(() => {
        app.clock.stallTimers(seconds * 1000);
        return app.runSeconds(0);
      }),
  };
}
