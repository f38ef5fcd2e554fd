import { pressButton, test } from '../support/fixtures';
import { getTimeToday, openSchedule, pressSlot, pushRecord } from '../support/schedule';
import { startAsGuest, startInDemoShop } from '../support/startApp';

test.beforeEach(({ page }) => page.clock.install({ time: getTimeToday('10:10') }));

test('an empty schedule', async ({ page, t, capture }) => {
  await startAsGuest(page);
  await page.evaluate(() => (window.notificationPromptAnswer = 'denied'));
  await openSchedule(page, t);
  await capture('schedule-empty');
  await pressSlot(page, t, 12);
  await capture('schedule-form-new');
  await pressButton(page, t('actions.save'));
  await capture('schedule-permission-denied');
});

test("a team's schedule", async ({ page, t, capture }) => {
  const { owner, technician } = await startInDemoShop(page, { plan: 'pro' });
  await pushRecord(page, owner, 'saveAppointment', {
    title: 'Buscar peças',
    memberId: technician.member.id,
    start: getTimeToday('10:30'),
    end: getTimeToday('12:00'),
  });
  await openSchedule(page, t);
  await capture('schedule-permission-request');
  await pressButton(page, t('schedule:permission.undetermined'));
  for (const view of ['day', 'week', 'month']) {
    await page.getByRole('radio', { name: t(`schedule:views.${view}`), exact: true }).click();
    await capture(`schedule-${view}`);
  }

  await pressButton(page, /^0?9:00/);
  await page.getByRole('radio', { name: technician.member.name }).click();
  await capture('schedule-form-overlap');
  await pressButton(page, new RegExp(`^${t('schedule:form.order')}:`));
  await capture('schedule-form-order');
  await pressButton(page, t('actions.close'));
  await pressButton(page, t('actions.save'));
  await capture('schedule-notify-technician');
  await pressButton(page, /^0?9:00/);
  await pressButton(page, t('schedule:actions.openOrder'));
  await page.getByText(t('schedule:orderSection.add')).scrollIntoViewIfNeeded();
  await capture('schedule-order-section');
});
