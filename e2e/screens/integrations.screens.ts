import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { expect, pressButton, test } from '../support/fixtures';
import {
  createApiCaller,
  createServerCaller,
  enterBoardCode,
  openTv,
  submitKeyForm,
  turnOnBoard,
} from '../support/integrations';
import { syncFromAnotherPhone } from '../support/outbox';
import { openSettingsRow } from '../support/settings';
import { startInDemoShop } from '../support/startApp';

async function captureTv(tv: Page, name: string) {
  await tv.waitForLoadState();
  await tv.screenshot({ path: `screenshots/${name}.${test.info().project.name}.1080p.png` });
}

async function openConnectedTv(page: Page, ownerToken: string) {
  const { url, code } = await createServerCaller(page, ownerToken)('POST', '/board/code');
  const tv = await openTv(page, `${url}#${code}`);
  await expect(tv.getByRole('main')).toBeVisible();
  return tv;
}

test('connecting a TV', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'pro' });
  await page.route('**/board/code', (route) => route.abort(), { times: 1 });
  await openSettingsRow(page, t, 'TvBoard');
  await expect(page.getByText(t('errors.needs_connection'))).toBeVisible();
  await capture('board-settings-offline');
  await pressButton(page, t('actions.retry'));
  await expect(page.getByText(t('integrations:board.intro.title'))).toBeVisible();
  await capture('board-settings-off');
  const code = await turnOnBoard(page, t);
  await capture('board-settings-code');

  const tv = await openTv(page);
  await captureTv(tv, 'board-tv-code');
  await enterBoardCode(tv, '1234 5678 9012');
  await expect(tv.getByRole('alert')).toBeVisible();
  await captureTv(tv, 'board-tv-wrong-code');
  await enterBoardCode(tv, code);
  await expect(page.getByText(t('integrations:board.connected'), { exact: true })).toBeVisible();
  await captureTv(tv, 'board-tv-stages');
  await capture('board-settings-connected');
  await pressButton(page, t('integrations:board.replace.action'));
  await capture('board-settings-replace');

  await tv.route('**/board', (route) => route.abort());
  await tv.clock.fastForward('02:00');
  await expect(tv.getByRole('alert')).toBeVisible();
  await captureTv(tv, 'board-tv-stale');
});

test('a board with no stages', async ({ page }) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  const tv = await openConnectedTv(page, owner.access);
  await captureTv(tv, 'board-tv-empty');

  const callApi = await createApiCaller(page, owner.access);
  const labels = ['iPhone 13', 'Galaxy S22 Ultra', 'MacBook Air', 'Moto G84', 'iPad 9', 'PS5'];
  for (const [index, label] of labels.entries()) {
    const customer = await callApi('POST', '/api/v1/customers', { name: 'Marina Duarte' });
    const asset = await callApi('POST', '/api/v1/assets', { label });
    const { id } = await callApi('POST', '/api/v1/orders', {
      customerId: customer.id,
      assetId: asset.id,
      items: [{ name: 'Conector USB-C' }],
    });
    for (const status of ['approved', 'in_progress', 'completed'].slice(0, index % 4)) {
      await callApi('POST', `/api/v1/orders/${id}/status`, { status });
    }
  }
  await tv.reload();
  await captureTv(tv, 'board-tv-statuses');
});

test('a crowded board', async ({ page }) => {
  const { owner } = await startInDemoShop(page);
  const mutations = ['Funilaria', 'Pintura', 'Polimento e higienização interna', 'Lavagem'].map(
    (name, index) => ({
      type: 'saveStage',
      patch: { id: randomUUID(), name, position: 10 + index },
    }),
  );
  await syncFromAnotherPhone(page, owner, mutations);
  const callApi = await createApiCaller(page, owner.access);
  const { stages, members } = await callApi('GET', '/api/v1/workspace');
  const { results: orders } = await callApi('GET', '/api/v1/orders');
  for (let index = 0; index < 36; index++) {
    const { customerId, assetId, items } = orders[index % orders.length];
    const { id } = await callApi('POST', '/api/v1/orders', {
      customerId,
      assetId,
      stageId: stages[Math.floor(index / 16)].id,
      assigneeId: members[index % members.length].id,
      items: items.map(({ name }) => ({ name })),
    });
    if (index % 3) await callApi('POST', `/api/v1/orders/${id}/status`, { status: 'approved' });
  }

  await captureTv(await openConnectedTv(page, owner.access), 'board-tv-crowded');
});

test('API keys', async ({ page, t, capture }) => {
  await startInDemoShop(page, { isEmpty: true });
  await openSettingsRow(page, t, 'ApiKeys');
  await expect(page.getByText(t('integrations:keys.empty.title'))).toBeVisible();
  await capture('api-keys-empty');
  await pressButton(page, t('integrations:keys.new'));
  await capture('api-key-form');
  const secret = await submitKeyForm(page, t, 'Contabilidade Horizonte', 'read_only');
  await createServerCaller(page, secret)('GET', '/api/v1/orders');
  await capture('api-key-created');
  await pressButton(page, t('actions.done'));
  await capture('api-key-not-copied');
  await pressButton(page, t('integrations:created.leave.action'));

  await pressButton(page, t('integrations:keys.new'));
  await submitKeyForm(page, t, 'ERP', 'read_write');
  await pressButton(page, t('actions.done'));
  await pressButton(page, t('integrations:created.leave.action'));
  await capture('api-keys');
  await pressButton(page, t('integrations:keys.revoke.label', { label: 'ERP' }));
  await capture('api-key-revoke');
  await pressButton(page, t('actions.cancel'));
  await pressButton(page, new RegExp(`^${t('integrations:assistant.title')}`));
  await capture('api-assistant');

  const docsPage = await openTv(page, `${API_URL}/api/v1/docs`);
  await expect(docsPage.getByText('Create an order')).toBeVisible();
  await captureTv(docsPage, 'api-docs');
});

test('the board and the keys after a downgrade', async ({ page, t, capture }) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  await createApiCaller(page, owner.access);
  const tv = await openConnectedTv(page, owner.access);
  await createServerCaller(page, owner.access)('POST', '/dev/billing/purchases', {
    plan: 'starter',
    period: 'month',
  });
  await tv.reload();
  await captureTv(tv, 'board-tv-paused');

  await openSettingsRow(page, t, 'ApiKeys');
  await expect(page.getByText(t('integrations:keys.paused'))).toBeVisible();
  await capture('api-keys-paused');
  await pressButton(page, t('integrations:keys.revoke.label', { label: 'Test' }));
  await pressButton(page, t('integrations:keys.revoke.action'));
  await expect(page.getByText(t('integrations:keys.paused'))).toBeHidden();
  await capture('api-keys-locked');
  await pressButton(page, t('actions.back'));
  await pressButton(page, new RegExp(`^${t('settings:rows.TvBoard')}`));
  await capture('board-settings-locked');
});
