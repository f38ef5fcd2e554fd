import { randomUUID } from 'node:crypto';

import { createTestDataLayer } from '@/sync/testing/createTestDataLayer';

import { openEditor } from '../openEditor';
import { keepCapture, runFill } from '../runFill';

/** Opens the real editor on an in-memory store. `answerFill` stands in for `POST /ai/fill`. */
export async function createTestEditor({ params = {}, ...storeOptions } = {}) {
  const answerFill = jest.fn();
  const dataLayer = await createTestDataLayer({
    ...storeOptions,
    handleRequest: (request) =>
      request.url === '/auth/guest' ? { data: { token: randomUUID() } } : answerFill(request),
  });
  const { store } = dataLayer;
  const editor = await openEditor(store, params);

  async function submitText(replacedFillId?: string) {
    const fields = { id: randomUUID(), failureCode: 'cancelled', replacedFillId };
    const pendingCapture = await keepCapture(editor, { type: 'text', text: 'job' }, fields);
    const { signal } = new AbortController();
    await runFill(editor, pendingCapture, { dataLayer, locale: 'pt-BR', signal });
  }

  function applyOperations(operations, { replacedFillId, duringRequest } = {}) {
    answerFill.mockImplementationOnce(() => {
      duringRequest?.();
      return { data: { outcome: 'parsed', transcript: 'job', operations } };
    });
    return submitText(replacedFillId);
  }

  return { editor, store, answerFill, submitText, applyOperations };
}
