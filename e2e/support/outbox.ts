import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MutationInput } from '@/domain/mutations';
import { getNamespace } from '@/store/identity';
import type { SignIn } from '@/sync/DataLayer';

import { API_URL } from './environment';
import { expect } from './fixtures';

function buildMutation(input: MutationInput) {
  return { ...input, mutationId: randomUUID(), createdAt: new Date().toISOString() };
}

/** Acts as another phone: pushes `inputs`, and returns every record of the workspace. */
export async function syncFromAnotherPhone(
  page: Page,
  session: SignIn,
  inputs: MutationInput[] = [],
) {
  const response = await page.request.post(`${API_URL}/sync`, {
    headers: { Authorization: `Bearer ${session.access}` },
    data: { cursor: null, mutations: inputs.map(buildMutation) },
  });
  await expect(response).toBeOK();
  return (await response.json()).changes;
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
