import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Script } from '@/lib/persistence/schemas';
import { trimScriptDraft, type ScriptDraft } from '@/lib/persistence/scriptDraft';
import type { StoredData } from '@/lib/persistence/snapshot';
import type { AppServices } from '@/lib/services';

import type { DataAccess } from './dataAccess';

export type ScriptsState = {
  /** The user's own scripts, newest first by `createdAt`. */
  scripts: Script[];
  /** Fails for a draft that `validateScriptDraft` rejects. */
  createScript: (draft: ScriptDraft) => boolean;
  /** Also fails when no user script has `id`. */
  updateScript: (id: string, draft: ScriptDraft) => boolean;
  deleteScript: (id: string) => boolean;
};
export type ScriptsStore = StoreApi<ScriptsState>;

function listNewestFirst({ scripts }: StoredData): Script[] {
  return [...scripts].reverse();
}

export function createScriptsStore(
  { getData, saveChange, onDataChange }: DataAccess,
  { clock, createId }: Pick<AppServices, 'clock' | 'createId'>
): ScriptsStore {
  const store = createStore<ScriptsState>(() => ({
    scripts: listNewestFirst(getData()),

    createScript: (draft) =>
      saveChange('createScript', () => {
        const createdAt = clock.getDate().toISOString();
        const script = { id: createId(), builtIn: false, createdAt, updatedAt: createdAt };
        return { scripts: { put: { ...script, ...trimScriptDraft(draft) } } };
      }),

    updateScript: (id, draft) =>
      saveChange('updateScript', ({ scripts }) => {
        const script = scripts.find((candidate) => candidate.id === id);
        if (!script) throw new Error(`no user script has id "${id}"`);
        const updatedAt = clock.getDate().toISOString();
        return { scripts: { put: { ...script, ...trimScriptDraft(draft), updatedAt } } };
      }),

    deleteScript: (id) => saveChange('deleteScript', () => ({ scripts: { removeId: id } })),
  }));
  onDataChange(['scripts'], (data) => store.setState({ scripts: listNewestFirst(data) }));
  return store;
}
