import './panel.css';

import { Asset } from 'expo-asset';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { createDevControls } from '@/dev/devControls';
import { useRuntime } from '@/hooks/useRuntime';

import { ControlPanel } from './ControlPanel';
import { FakeLabel } from './FakeLabel';

const FAVICON_URI = Asset.fromModule(require('@/assets/images/favicon.png')).uri;

/** In a wide window, shows the app in a phone-width column beside the control panel. */
export function DevShell({ children }: PropsWithChildren): ReactElement {
  const { stores } = useRuntime();
  const controls = useMemo(() => createDevControls(stores), [stores]);
  useEffect(() => {
    window.evenswellDev = controls;
  }, [controls]);

  return (
    <div className="dev-shell">
      <link rel="icon" href={FAVICON_URI} />
      <main className="dev-phone">
        <FakeLabel />
        {children}
      </main>
      <ControlPanel controls={controls} />
    </div>
  );
}
