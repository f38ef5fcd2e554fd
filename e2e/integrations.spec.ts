import { expect, getFakeCalls, pressButton, test } from './support/fixtures';
import {
  createApiCaller,
  createServerCaller,
  enterBoardCode,
  openTv,
  submitKeyForm,
  turnOnBoard,
} from './support/integrations';
import { openSettingsRow } from './support/settings';
import { startInDemoShop } from './support/startApp';

const POLL_INTERVAL_MS = 30_000;
const PAGE_INTERVAL_MS = 10_000;

test('a TV follows the orders, flags stale data and closes when its code is replaced', async ({
  page,
  t,
}) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  const callApi = await createApiCaller(page, owner.access);
  await openSettingsRow(page, t, 'TvBoard');
  const code = await turnOnBoard(page, t);
  const tv = await openTv(page);
  await enterBoardCode(tv, code);
  await expect(page.getByText(t('integrations:board.connected'), { exact: true })).toBeVisible();

  await callApi('POST', '/api/v1/orders', { items: [{ name: 'Retífica' }] });
  await tv.clock.fastForward(POLL_INTERVAL_MS);
  await expect(tv.getByText('Retífica')).toBeVisible();

  await tv.route('**/board', (route) => route.abort());
  await tv.clock.fastForward(3 * POLL_INTERVAL_MS);
  await expect(tv.getByRole('alert')).toBeVisible();
  await tv.unrouteAll({ behavior: 'wait' });
  await tv.clock.fastForward(POLL_INTERVAL_MS);
  await expect(tv.getByRole('alert')).toBeHidden();

  await pressButton(page, t('integrations:board.replace.action'));
  await page.getByRole('alertdialog').getByText(t('integrations:board.replace.action')).click();
  await expect(page.getByText(code)).toBeHidden();
  await tv.clock.fastForward(POLL_INTERVAL_MS);
  await expect(tv.getByRole('textbox')).toBeVisible();
});

test('the shared link opens a board that pages through a long column', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  const callApi = await createApiCaller(page, owner.access);
  for (let count = 0; count < 14; count++) await callApi('POST', '/api/v1/orders', {});
  await openSettingsRow(page, t, 'TvBoard');
  await turnOnBoard(page, t);
  await pressButton(page, t('integrations:board.shareLink'));
  const [[link]] = await getFakeCalls(page, 'shareText');

  const tv = await openTv(page, link);
  await expect(tv.getByText('#1', { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(tv.getByText('#14')).toBeHidden();
  await tv.clock.fastForward(PAGE_INTERVAL_MS);

  await expect(tv.getByText('#14')).toBeInViewport({ ratio: 1 });
});

test('an order made with a new key reaches the phone, until the key is revoked', async ({
  page,
  context,
  t,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startInDemoShop(page, { isEmpty: true });
  await openSettingsRow(page, t, 'ApiKeys');
  await pressButton(page, t('integrations:keys.new'));
  const secret = await submitKeyForm(page, t, 'ERP', 'read_write');
  await pressButton(page, t('integrations:created.copyConfig'));
  await expect(page.getByText(t('states.copied'))).toBeVisible();
  const config = JSON.parse(await page.evaluate(() => navigator.clipboard.readText()));
  expect(config.mcpServers.ditofeito.headers.Authorization).toBe(`Bearer ${secret}`);
  await pressButton(page, t('actions.done'));

  const callApi = createServerCaller(page, secret);
  await callApi('POST', '/api/v1/customers', { name: 'Helena Prado' });
  const { url, headers } = config.mcpServers.ditofeito;
  const params = { name: 'create_order', arguments: { text: 'Helena Prado, alinhamento 90' } };
  await page.request.post(url, {
    headers,
    data: { jsonrpc: '2.0', id: 1, method: 'tools/call', params },
  });

  await pressButton(page, t('integrations:keys.revoke.label', { label: 'ERP' }));
  await pressButton(page, t('integrations:keys.revoke.action'));
  await expect(page.getByText(t('integrations:keys.empty.title'))).toBeVisible();
  expect((await callApi('GET', '/api/v1/orders')).code).toBe('invalid_api_key');
  await pressButton(page, t('actions.back'));
  await pressButton(page, t('actions.back'));
  await expect(page.getByText('Helena Prado')).toBeVisible();
});
