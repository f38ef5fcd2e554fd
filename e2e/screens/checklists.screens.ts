import { pressButton, test } from '../support/fixtures';
import { openSettingsRow } from '../support/settings';
import { startAsGuest, startInDemoShop } from '../support/startApp';

test("an order's checklist", async ({ page, t, capture }) => {
  await startAsGuest(page);
  await pressButton(page, t('orders:newOrder.label'));
  await pressButton(page, t('checklists:add'));
  for (const [index, state] of ['ok', 'ok', 'na', 'fail'].entries()) {
    await page
      .getByRole('radio', { name: t(`checklists:state.${state}`) })
      .nth(index)
      .click();
  }
  await page.getByPlaceholder(t('checklists:notePlaceholder')).fill('1,6 mm');
  await capture('checklist-editor');
  await pressButton(page, t('actions.save'));
  await page.getByText(t('checklists:state.unanswered')).first().scrollIntoViewIfNeeded();
  await capture('checklist-saved');
});

test('templates', async ({ page, t, capture }) => {
  await startInDemoShop(page);
  await openSettingsRow(page, t, 'ChecklistTemplates');
  await capture('checklist-templates-empty');
  await pressButton(page, t('checklists:templates.copyBuiltIn'));
  await page.getByRole('textbox', { name: t('checklists:form.name') }).fill('10.000 km');
  await capture('checklist-template-form');
  await pressButton(page, t('actions.save'));
  await capture('checklist-templates');

  await page.reload();
  await pressButton(page, t('orders:newOrder.label'));
  await pressButton(page, t('checklists:add'));
  await capture('checklist-picker');
});

test('templates on the Free plan', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'free', isEmpty: true });
  await openSettingsRow(page, t, 'ChecklistTemplates');
  await capture('checklist-templates-locked');
});
