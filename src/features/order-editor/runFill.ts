/** The path of a capture: kept on the phone, sent to the server, then applied to the draft. */

import { convertToApiError } from '@/api/ApiError';
import type { CaptureInput, FillResponse } from '@/features/ai-fill/capture';
import { requestFill } from '@/features/ai-fill/requestFill';
import { storeCapture } from '@/features/ai-fill/storeCapture';
import type { Locale } from '@/locales/i18n';
import { StoreError } from '@/store/StoreError';
import type { DataLayer } from '@/sync/DataLayer';

import { getDraftEnvironment, type Editor } from './Editor';
import { reduceHistory, selectDraft, type Fill } from './draft/draftHistory';
import { listUnansweredCaptures, type PendingCapture } from './draft/editorState';
import { convertOperations } from './draft/fillChanges';
import type { OrderDraft } from './draft/orderDraft';
import { buildFillContext } from './fillContext';

/** Keeps a capture before it is sent. `failureCode` is shown if no answer ever replaces it. */
export async function keepCapture(
  editor: Editor,
  input: CaptureInput,
  fields: Omit<PendingCapture, 'capture'>,
): Promise<PendingCapture> {
  const capture = await storeCapture(editor.store, input);
  if ('fileId' in capture) editor.trackFile(capture.fileId);

  const pendingCapture = { ...fields, capture };
  editor.state.setState((state) => ({
    pendingCaptures: [pendingCapture, ...listUnansweredCaptures(state)],
  }));
  return pendingCapture;
}

function buildFill(
  editor: Editor,
  { id, capture, replacedFillId }: PendingCapture,
  requestDraft: OrderDraft,
  { transcript, operations }: FillResponse,
): Fill {
  const currentDraft = selectDraft(editor.state.getState().history, replacedFillId);
  // A line of the replaced fill that was edited by hand stays, and must not be added twice.
  const keptPhrases = replacedFillId
    ? currentDraft.items.map((item) => item.recognition?.phrase)
    : [];
  const newOperations = operations.filter(
    (operation) => operation.op !== 'addItem' || !keptPhrases.includes(operation.sourceText),
  );
  const environment = getDraftEnvironment(editor.store);
  return {
    id,
    capture,
    transcript,
    sourceTexts: operations.flatMap((operation) => [
      operation.sourceText,
      ...('amountTexts' in operation ? operation.amountTexts : []),
    ]),
    snapshotBefore: currentDraft,
    changes: convertOperations(newOperations, { requestDraft, currentDraft }, environment),
  };
}

interface FillOptions {
  dataLayer: DataLayer;
  locale: Locale;
  signal: AbortSignal;
}

/** Returns the applied response. On any failure it returns null, and the capture stays pending. */
export async function runFill(
  editor: Editor,
  pendingCapture: PendingCapture,
  { dataLayer, locale, signal }: FillOptions,
): Promise<FillResponse | null> {
  const { id, capture, replacedFillId } = pendingCapture;
  const requestDraft = selectDraft(editor.state.getState().history, replacedFillId);
  const context = buildFillContext(editor.store, requestDraft, locale);

  let response: FillResponse;
  try {
    response = await requestFill(dataLayer, { capture, context, signal });
  } catch (error) {
    const { code } = error instanceof StoreError ? error : convertToApiError(error);
    editor.setPendingCapture(id, { ...pendingCapture, failureCode: code });
    return null;
  }

  const { outcome, transcript } = response;
  if (outcome !== 'parsed') {
    editor.setPendingCapture(id, { ...pendingCapture, failureCode: outcome, transcript });
    return null;
  }
  const fill = buildFill(editor, pendingCapture, requestDraft, response);
  // One write, so that a kill cannot leave both the fill and a capture that would repeat it.
  editor.state.setState(({ history, pendingCaptures }) => ({
    history: reduceHistory(history, { type: 'applyFill', fill, replacedFillId }),
    pendingCaptures: pendingCaptures.filter((other) => other.id !== id),
  }));
  return response;
}
