import { createContext, use } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { AppServices } from '@/lib/services';
import type { AppRuntime, AppStores } from '@/store/appRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

type StoreStates = { [Name in keyof AppStores]: ExtractState<AppStores[Name]> };

/** Subscribes to `selector` of the store `name`. The selector must return a stable reference. */
export function useAppStore<Name extends keyof AppStores, Slice>(
  name: Name,
  selector: (state: StoreStates[Name]) => Slice
): Slice {
  const stores: { [Key in keyof AppStores]: StoreApi<StoreStates[Key]> } = useRuntime().stores;
  return useStore<StoreApi<StoreStates[Name]>, Slice>(stores[name], selector);
}
