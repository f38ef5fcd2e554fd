import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasPermission } from '@/domain/permissions';
import { ASSET_KIND_BY_LINE_OF_WORK, type LineOfWork } from '@/domain/records';
import { storeAttachmentFile, waitForAttachmentFiles } from '@/features/attachments/attachment';
import type { Store } from '@/store/Store';
import type { SourceFile } from '@/store/storage/LocalFiles';

import { buildAliasPatches } from './catalogLearning';
import type { DraftChange } from './draft/draftChanges';
import {
  reduceHistory,
  selectDraft,
  type DraftDetails,
  type HistoryAction,
} from './draft/draftHistory';
import {
  createEditorState,
  hasUnsavedWork,
  listUnansweredCaptures,
  type EditorState,
  type PendingCapture,
} from './draft/editorState';
import type { DraftEnvironment } from './draft/fillChanges';
import type { OrderDraft } from './draft/orderDraft';
import { buildSaveMutation } from './draft/saveMutation';
import { writeStoredDraft } from './draftStorage';

export function getDraftEnvironment({ records, member, dependencies }: Store): DraftEnvironment {
  const canEditPrices = member !== undefined && hasPermission(member, 'price_edits');
  return { records, generateId: dependencies.generateId, canEditPrices };
}

/** One editing session of an order. Every change of its state is written to storage. */
export class Editor {
  readonly state: StoreApi<EditorState>;
  private readonly stopPersisting: () => void;

  constructor(
    readonly store: Store,
    initialState: EditorState,
    /** Whether `initialState` has changes from an earlier session. */
    readonly isRestored: boolean,
  ) {
    this.state = createStore(() => initialState);
    // After a failed write the draft is still in memory, and Save reports the storage error.
    this.stopPersisting = this.state.subscribe((state) =>
      Promise.allSettled([
        writeStoredDraft(store, state.orderId, hasUnsavedWork(state) ? state : null),
      ]),
    );
  }

  get draft(): OrderDraft {
    return selectDraft(this.state.getState().history);
  }

  dispatch(action: HistoryAction): void {
    this.state.setState(({ history }) => ({ history: reduceHistory(history, action) }));
  }

  editFields(...changes: DraftChange[]): void {
    this.dispatch({ type: 'edit', changes });
  }

  editDetails(details: Partial<DraftDetails>): void {
    this.dispatch({ type: 'editDetails', details });
  }

  /** The file is deleted when the session ends, unless the saved order uses it. */
  trackFile(fileId: string): void {
    this.state.setState(({ fileIds }) => ({ fileIds: [...fileIds, fileId] }));
  }

  addAttachment(file: SourceFile, { internal }: { internal: boolean }): Promise<void> {
    return storeAttachmentFile(this.store, file, (attachment) => {
      this.trackFile(attachment.id);
      this.editDetails({ attachments: [...this.draft.attachments, { ...attachment, internal }] });
    });
  }

  /** Adds or replaces the pending capture `id`. A null `pendingCapture` removes it. */
  setPendingCapture(id: string, pendingCapture: PendingCapture | null): void {
    const others = this.state.getState().pendingCaptures.filter((other) => other.id !== id);
    this.state.setState({ pendingCaptures: pendingCapture ? [pendingCapture, ...others] : others });
  }

  /** Saves the order and ends the session. When it rejects, nothing has changed. */
  async saveOrder(lineOfWork: LineOfWork): Promise<void> {
    await waitForAttachmentFiles();
    const { records, dependencies, dispatch } = this.store;
    const state = this.state.getState();
    const assetKind = ASSET_KIND_BY_LINE_OF_WORK[lineOfWork];
    const createdAt = dependencies.getCurrentTime().toISOString();
    await dispatch(buildSaveMutation(state, { records, assetKind, createdAt }));

    // The order is saved, so a failure from here on must not be reported as a failed Save.
    const aliasPatches = buildAliasPatches(this.draft, records.list('catalogItems'));
    await Promise.allSettled([
      this.endSession(listUnansweredCaptures(state)),
      ...aliasPatches.map((patch) => dispatch({ type: 'saveCatalogItem', patch })),
    ]);
  }

  /** Deletes the stored draft and its files. `keptCaptures` wait for the order's next session. */
  async endSession(keptCaptures: PendingCapture[] = []): Promise<void> {
    this.stopPersisting();
    const { records, files } = this.store;
    const { orderId, fileIds } = this.state.getState();
    const keptFileIds = keptCaptures.flatMap(({ capture }) =>
      'fileId' in capture ? capture.fileId : [],
    );
    const keptState = {
      ...createEditorState({ orderId, isNewOrder: false }, this.draft),
      pendingCaptures: keptCaptures,
      fileIds: keptFileIds,
    };
    await writeStoredDraft(this.store, orderId, keptCaptures.length > 0 ? keptState : null);

    const unusedIds = fileIds.filter(
      (id) => !keptFileIds.includes(id) && !records.get('attachments', id),
    );
    await Promise.all(unusedIds.map((id) => files.remove(id)));
  }
}
