import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import { RuntimeContext } from '@/hooks/useRuntime';
import type { AppServices } from '@/lib/services';
import { createAppRuntime } from '@/store/appRuntime';

const routeContext = require.context('./app');

/** Mounts the app on `services`. `Shell` wraps it, inside the runtime's provider. */
export function registerApp(
  services: AppServices,
  Shell: ComponentType<PropsWithChildren> = Fragment
): void {
  const runtime = createAppRuntime(services);

  function App(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        <Shell>
          <ExpoRoot context={routeContext} />
        </Shell>
      </RuntimeContext>
    );
  }

  registerRootComponent(App);
}
