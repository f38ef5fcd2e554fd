import { askQuestion, openFinancial } from '../support/finance';
import { pressButton, test } from '../support/fixtures';
import { openSettingsRow } from '../support/settings';
import { startAsGuest, startInDemoShop } from '../support/startApp';

const QUESTIONS = {
  debtors: 'quem está devendo mais?',
  items: 'quais as peças mais vendidas?',
  nothing: 'quanto entrou no cartão ontem?',
  candidates: 'quanto o Marcos deve?',
  'unknown-name': 'quanto o Zeferino deve?',
  unsupported: 'qual foi meu lucro?',
};

test('questions', async ({ page, t, capture }) => {
  await startInDemoShop(page);
  await openFinancial(page, t);
  await pressButton(page, t('reports:question.launcher'));
  await capture('question');
  for (const [name, text] of Object.entries(QUESTIONS)) {
    await askQuestion(page, t, text);
    await page.getByText(text, { exact: true }).waitFor();
    await capture(`question-${name}`);
  }

  await page.context().setOffline(true);
  await pressButton(page, t('reports:suggestions.openQuotes'));
  await page.getByRole('button', { name: t('actions.retry') }).waitFor();
  await capture('question-offline');
  await page.route('**/finance/query', () => undefined);
  await page.context().setOffline(false);
  await pressButton(page, t('actions.retry'));
  await capture('question-loading');
  await page.context().grantPermissions(['microphone']);
  await pressButton(page, t('reports:question.speak'));
  await capture('question-recording');
});

test('the report and the export', async ({ page, t, capture }) => {
  await startInDemoShop(page, { isEmpty: true });
  await openFinancial(page, t);
  await pressButton(page, t('reports:report.open'));
  await capture('report');
  await page.getByRole('radio', { name: t('reports:presets.custom') }).click();
  await capture('report-custom');

  await page.reload();
  await openSettingsRow(page, t, 'Export');
  await capture('export');
  await page.route('**/export?*', () => undefined);
  await pressButton(page, t('reports:export.submit'));
  await capture('export-running');
  await pressButton(page, t('actions.cancel'));
  await page.route('**/export?*', (route) => route.abort());
  await pressButton(page, t('reports:export.submit'));
  await page.getByRole('button', { name: t('actions.retry') }).waitFor();
  await capture('export-failed');
});

test('reports for a guest', async ({ page, t, capture }) => {
  await startAsGuest(page);
  await openFinancial(page, t);
  await pressButton(page, t('reports:report.open'));
  await capture('report-locked');
  await page.reload();
  await openSettingsRow(page, t, 'Export');
  await capture('export-guest');
});
