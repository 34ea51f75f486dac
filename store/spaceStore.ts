import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalDate } from '@/lib/localDate';
import type { SpaceCheck, SpaceItem } from '@/lib/persistence/schemas';
import type { StoredData } from '@/lib/persistence/snapshot';

import type { DataAccess } from './dataAccess';

export type SpaceState = {
  /** Has no entry for a date on which no item was ever checked. */
  checksByDate: Record<LocalDate, SpaceCheck>;
  setSpaceItem: (date: LocalDate, item: SpaceItem, isChecked: boolean) => boolean;
};
export type SpaceStore = StoreApi<SpaceState>;

const UNCHECKED_ITEMS = { light: false, order: false, sound: false, plants: false };

function indexByDate({ spaceChecks }: StoredData): Record<LocalDate, SpaceCheck> {
  const checksByDate: Record<LocalDate, SpaceCheck> = {};
  for (const check of spaceChecks) checksByDate[check.date] = check;
  return checksByDate;
}

export function createSpaceStore({ getData, saveChange, onDataChange }: DataAccess): SpaceStore {
  const store = createStore<SpaceState>((_setState, getState) => ({
    checksByDate: indexByDate(getData()),
    setSpaceItem: (date, item, isChecked) =>
      saveChange('setSpaceItem', () => {
        const check = getState().checksByDate[date] ?? { date, ...UNCHECKED_ITEMS };
        return { spaceChecks: { put: { ...check, [item]: isChecked } } };
      }),
  }));
  onDataChange(['spaceChecks'], (data) => store.setState({ checksByDate: indexByDate(data) }));
  return store;
}
