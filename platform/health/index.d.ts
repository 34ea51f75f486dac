import type { Clock } from '@/lib/clock';
import type { WatchHeartSource } from '@/lib/heart/heartSource';

/** Implemented by index.ios.ts and index.android.ts, so a bundle holds only its own library. */
export function createDeviceWatchSource(clock: Clock): WatchHeartSource;
