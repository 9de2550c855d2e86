import { z } from 'zod';
import { createEmitter } from '../events/emitter';
import { createEmployeeValue } from '../storage/employee-value';
import type { BaseServices } from '../types';
import {
  draftSchema,
  listAttachments,
  type Draft,
  type DraftOf,
} from './draft-format';

const NO_DRAFTS: Draft[] = [];

/** The signed-in employee's unsent input, with its files. It outlives their session. */
export function createDraftStore(services: BaseServices) {
  const stored = createEmployeeValue(services, 'drafts', z.array(draftSchema));
  const changes = createEmitter();
  const getDrafts = () => stored.read() ?? NO_DRAFTS;
  const listOtherDrafts = (id: string) =>
    getDrafts().filter(draft => draft.id !== id);

  function replaceDrafts(drafts: Draft[]): boolean {
    const keptPaths = drafts.flatMap(listAttachments).map(({ path }) => path);
    const unusedFiles = getDrafts()
      .flatMap(listAttachments)
      .filter(
        file => file.location === 'phone' && !keptPaths.includes(file.path),
      );
    const isDurable = stored.write(drafts);
    unusedFiles.forEach(({ path }) => services.device.files.deletePath(path));
    changes.emit();
    return isDurable;
  }

  return {
    getDrafts,
    findDraft: <Kind extends Draft['kind']>(kind: Kind, id: string) =>
      getDrafts().find(
        (draft): draft is DraftOf<Kind> =>
          draft.kind === kind && draft.id === id,
      ),
    /** Returns false when the draft will not survive a restart, as on a full disk. */
    saveDraft: (draft: Draft) =>
      replaceDrafts([...listOtherDrafts(draft.id), draft]),
    removeDraft: (id: string) => replaceDrafts(listOtherDrafts(id)),
    removeAllDrafts: () => replaceDrafts(NO_DRAFTS),
    subscribe: changes.subscribe,
  };
}

export type DraftStore = ReturnType<typeof createDraftStore>;
