import type { Page } from '@playwright/test';

import { waitForSheetsToClose } from './support/editor';
import { expect, pressButton, test } from './support/fixtures';
import { syncFromAnotherPhone } from './support/outbox';
import { pushRecord } from './support/schedule';
import { openSettingsRow } from './support/settings';
import { startInDemoShop } from './support/startApp';

function confirmDeletion(page: Page) {
  return page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
}

test('stages are reordered, renamed and deleted', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page, { plan: 'pro', isEmpty: true });
  for (const [position, name] of ['Intake', 'Paint', 'Polish'].entries()) {
    await pushRecord(page, owner, 'saveStage', { name, position });
  }
  await openSettingsRow(page, t, 'Stages');

  await pressButton(page, t('stages:moveUp', { name: 'Polish' }));
  await pressButton(page, /^Paint /);
  await page.getByLabel(t('stages:form.name')).fill('Bodywork');
  await pressButton(page, 'Save');
  await waitForSheetsToClose(page);
  await pressButton(page, /^Intake /);
  await pressButton(page, 'Delete');
  await confirmDeletion(page);

  await expect
    .poll(async () => {
      const { stages } = await syncFromAnotherPhone(page, owner);
      return stages.sort((first, second) => first.position - second.position);
    })
    .toMatchObject([{ name: 'Polish' }, { name: 'Bodywork' }]);
});

test('a deleted checklist template leaves the list', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page, { plan: 'starter', isEmpty: true });
  await pushRecord(page, owner, 'saveChecklistTemplate', { name: 'Handover', items: ['Washed'] });
  await openSettingsRow(page, t, 'ChecklistTemplates');
  await pressButton(page, /^Handover/);

  await pressButton(page, t('checklists:form.delete'));
  await confirmDeletion(page);

  await expect(page.getByText(t('checklists:templates.emptyTitle'))).toBeVisible();
});
