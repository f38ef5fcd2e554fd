import { buildRecord } from '@/store/testing/buildRecord';

import { pressButton, test } from '../support/fixtures';
import { overrideFirstPull } from '../support/orders';
import { openSettingsRow } from '../support/settings';
import { startAsGuest, startInDemoShop } from '../support/startApp';

test('contracts on the Free plan', async ({ page, t, capture }) => {
  await startAsGuest(page);
  await openSettingsRow(page, t, 'Contracts');
  await capture('contracts-locked');
});

test('the first contract', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'pro', isEmpty: true });
  await openSettingsRow(page, t, 'Contracts');
  await capture('contracts-empty');
  await pressButton(page, t('contracts:new'));
  await pressButton(page, t('actions.save'));
  await capture('contracts-form-errors');
});

test('contracts in use', async ({ page, t, capture }) => {
  await overrideFirstPull(page, (changes) => {
    changes.contracts = [
      [
        'Padaria Trigo Bom',
        { title: 'Revisão da frota', recurrence: 'monthly', valueCents: 89000 },
      ],
      ['Roberto Tanaka', { title: 'Óleo e filtros', recurrence: 'quarterly', valueCents: 32000 }],
      ['Ana Souza', { startDate: '2024-01-10', endDate: '2025-01-09', valueCents: 15000 }],
    ].map(([customerName, fields]) => {
      const customerId = changes.customers.find(({ name }) => name === customerName).id;
      return buildRecord('contracts', { customerId, ...fields });
    });
    for (const order of changes.orders) {
      order.contractId =
        changes.contracts.find(({ customerId }) => customerId === order.customerId)?.id ?? null;
    }
  });
  await startInDemoShop(page, { plan: 'pro' });
  await openSettingsRow(page, t, 'Contracts');
  await capture('contracts');
  await pressButton(page, /^Padaria Trigo Bom/);
  await capture('contracts-detail');
  await pressButton(page, t('contracts:edit'));
  await capture('contracts-form');
  await pressButton(page, t('actions.close'));
  await pressButton(page, /^Padaria Trigo Bom/);
  await page.getByRole('button', { name: t('contracts:new') }).scrollIntoViewIfNeeded();
  await capture('contracts-customer-section');
});
