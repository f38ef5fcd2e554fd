import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MutationInput } from '@/domain/mutations';
import { getNamespace } from '@/store/identity';
import type { SignIn } from '@/sync/DataLayer';

import { expect } from './fixtures';
import { postAsMember } from './server';

function buildMutation(input: MutationInput) {
  return { ...input, mutationId: randomUUID(), createdAt: new Date().toISOString() };
}

async function postSync(page: Page, session: SignIn, inputs: MutationInput[]) {
  const data = { cursor: null, mutations: inputs.map(buildMutation) };
  return (await postAsMember(page, session, '/sync', { data })).json();
}

/** Acts as another phone: pushes `inputs`, and returns every record of the workspace. */
export async function syncFromAnotherPhone(
  page: Page,
  session: SignIn,
  inputs: MutationInput[] = [],
) {
  return (await postSync(page, session, inputs)).changes;
}

/** Acts as another phone: pushes `input`, and expects the server to apply it. */
export async function pushMutation(page: Page, session: SignIn, input: MutationInput) {
  const { results } = await postSync(page, session, [input]);
  expect(results).toMatchObject([{ status: 'applied' }]);
}

/** Restarts the app with `inputs` in its outbox, as if they had been made offline. */
export async function restartWithOutbox(
  page: Page,
  { userId, workspace, member }: SignIn,
  inputs: MutationInput[],
) {
  const namespace = getNamespace({ userId, workspaceId: workspace.id, memberId: member.id });
  const entries = inputs.map((input, sequence) => [
    `${namespace}/outbox/${sequence}`,
    JSON.stringify({ sequence, mutation: buildMutation(input), createdIds: [], rejection: null }),
  ]);
  await page.evaluate(
    (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
    entries,
  );
  await page.reload();
}
