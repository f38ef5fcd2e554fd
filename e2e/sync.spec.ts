import { buildPayment } from '@/store/testing/buildMutation';

import { API_URL } from './support/environment';
import { chooseFile, expect, pressButton, test } from './support/fixtures';
import { restartWithOutbox, syncFromAnotherPhone } from './support/outbox';
import { buildSessionHeaders } from './support/server';
import { startInDemoShop } from './support/startApp';

test('acceptance 9: an order with a photo made offline syncs and uploads on reconnecting', async ({
  page,
  context,
  t,
}) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  await context.setOffline(true);
  await pressButton(page, t('orders:newOrder.label'));
  await pressButton(page, t('attachments:add.title'));
  await chooseFile(page, t('attachments:add.gallery'), 'assets/icon.png');
  await page.getByRole('button', { name: t('attachments:photo', { number: 1 }) }).waitFor();
  await pressButton(page, t('actions.save'));
  await expect(page.getByRole('heading', { name: t('orders:numberPending') })).toBeVisible();

  await context.setOffline(false);

  await expect(
    page.getByRole('heading', { name: t('orders:number', { number: 1 }) }),
  ).toBeVisible();
  await expect
    .poll(() => syncFromAnotherPhone(page, owner))
    .toMatchObject({ orders: [{ number: 1 }], attachments: [{ uploaded: true }] });
  const { attachments } = await syncFromAnotherPhone(page, owner);
  const photo = await page.request.get(API_URL + attachments[0].url, {
    headers: buildSessionHeaders(owner),
  });
  expect(photo.headers()['content-type']).toBe('image/jpeg');
});

test("another phone's change arrives over the live connection, before the poll", async ({
  page,
}) => {
  const { owner } = await startInDemoShop(page);

  await syncFromAnotherPhone(page, owner, [
    { type: 'updateWorkspace', patch: { name: 'Zé & Filhos' } },
  ]);

  await expect(page.getByText('Zé & Filhos')).toBeVisible();
});

test('a payment that another phone also took is shown as rejected until it is discarded', async ({
  page,
  t,
}) => {
  const { owner } = await startInDemoShop(page);
  const { orders } = await syncFromAnotherPhone(page, owner);
  const { id, totalCents } = orders.find(
    (order) => order.status === 'approved' && !order.paidCents,
  );
  await syncFromAnotherPhone(page, owner, [buildPayment(id, totalCents)]);

  await restartWithOutbox(page, owner, [buildPayment(id, totalCents)]);

  await pressButton(page, t('sync:banner.rejected', { count: 1 }));
  await expect(page.getByText(t('sync:errors.payment_exceeds_balance'))).toBeVisible();
  await pressButton(page, t('actions.discard'));
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('actions.discard') })
    .click();
  await expect(page.getByText(t('sync:condition.synced.title'))).toBeVisible();
});
