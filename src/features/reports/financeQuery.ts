import { REQUEST_TIMEOUT_MS } from '@/api/client';
import type { components } from '@/api/schema';
import type { Recording } from '@/features/ai-fill/recording/recordSpeech';
import type { DataLayer } from '@/sync/DataLayer';

type Schemas = components['schemas'];

export type FinanceQueryResult = Schemas['FinanceQueryResult'];
export type FinanceAnswer = Schemas['FinanceAnswer'];
export type FinanceAnswerRow = Schemas['FinanceAnswerRow'];
export type FinanceQuery = Schemas['FinanceQuery'];
export type FinancePerson = Schemas['FinancePerson'];
export type Period = Schemas['Period'];

/** `personId` is the user's choice among the candidates for an ambiguous name. */
export type Question = { text: string; personId?: string } | { recording: Recording };

export const MAX_QUESTION_LENGTH = 300;
const TRANSCRIPTION_TIMEOUT_MS = 30_000;

/** Syncs first, so that the answer includes what was just recorded on this phone. */
export async function requestAnswer(
  dataLayer: DataLayer,
  question: Question,
  locale: string,
): Promise<FinanceQueryResult> {
  const form = new FormData();
  let timeout = REQUEST_TIMEOUT_MS;
  form.append('locale', locale);
  if ('recording' in question) {
    const { uri, mime, durationMs } = question.recording;
    const { fileStorage } = dataLayer.store.dependencies;
    await fileStorage.appendToForm(form, 'audio', { uri, mime, name: 'question' });
    timeout = TRANSCRIPTION_TIMEOUT_MS + durationMs;
  } else {
    form.append('text', question.text);
    if (question.personId) form.append('personId', question.personId);
  }

  await dataLayer.syncNow();
  const options = { headers: { 'Content-Type': 'multipart/form-data' }, timeout };
  return (await dataLayer.apiClient.post<FinanceQueryResult>('/finance/query', form, options)).data;
}
