import { expect, getFakeCalls, pressButton, test } from './support/fixtures';
import { getVisibleText, openOrderByNumber } from './support/orders';
import { getTimeToday, openSchedule, pressSlot, pushRecord } from './support/schedule';
import { startAsGuest, startInDemoShop } from './support/startApp';

test.beforeEach(({ page }) => page.clock.install({ time: getTimeToday('10:00') }));

async function createAppointment(page, t, hour) {
  await openSchedule(page, t);
  await pressSlot(page, t, hour);
  await page.getByLabel(t('schedule:form.title')).fill('Brake check');
  await pressButton(page, t('actions.save'));
}

/** Waits for a reminder at `time`, and returns its id. */
async function waitForReminder(page, time) {
  const findCall = async () =>
    (await getFakeCalls(page, 'notifier.schedule')).find(
      ([, date]) => date.getTime() === getTimeToday(time).getTime(),
    );
  await expect.poll(findCall).toBeDefined();
  return (await findCall())[0];
}

test('acceptance 8: a reminder arrives 60 minutes before an appointment 2 hours ahead', async ({
  page,
  t,
  context,
}) => {
  await startAsGuest(page);
  await context.setOffline(true);

  await createAppointment(page, t, 12);

  const id = await waitForReminder(page, '11:00');
  await page.clock.pauseAt(getTimeToday('10:59:58'));
  expect(await getFakeCalls(page, 'notifier.deliver')).toEqual([]);
  await page.clock.runFor(3000);
  expect(await getFakeCalls(page, 'notifier.deliver')).toEqual([
    [id, expect.stringContaining('12:00 PM · Brake check')],
  ]);
});

test('a denied permission is explained and leads to the system settings', async ({ page, t }) => {
  await startAsGuest(page);
  await page.evaluate(() => (window.notificationPromptAnswer = 'denied'));
  await createAppointment(page, t, 12);

  await pressButton(page, t('schedule:permission.denied'));

  expect(await getFakeCalls(page, 'openSystemSettings')).toHaveLength(1);
});

test('deleting an appointment cancels its reminder', async ({ page, t }) => {
  await startAsGuest(page);
  await createAppointment(page, t, 12);
  const id = await waitForReminder(page, '11:00');

  await pressButton(page, /^Brake check/);
  await pressButton(page, t('actions.delete'));
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('actions.delete') })
    .click();

  await expect.poll(() => getFakeCalls(page, 'notifier.cancel')).toEqual([[id]]);
});

test('a change on another phone moves the reminder', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  await createAppointment(page, t, 12);
  const id = await waitForReminder(page, '11:00');

  await pushRecord(page, owner, 'saveAppointment', {
    id,
    start: getTimeToday('16:00'),
    end: getTimeToday('17:00'),
  });

  expect(await waitForReminder(page, '15:00')).toBe(id);
});

test('a tapped reminder opens its order on a cold start', async ({ page, t }) => {
  await startInDemoShop(page);
  await openOrderByNumber(page, t, 8);
  await pressButton(page, t('schedule:orderSection.add'));
  await page.getByLabel(t('schedule:form.reminder'), { exact: true }).selectOption('15 min before');
  await pressButton(page, t('actions.save'));
  const id = await waitForReminder(page, '10:45');

  await page.addInitScript((launchId) => (window.launchNotificationId = launchId), id);
  await page.reload();

  await expect(page.getByRole('button', { name: t('orders:menu') })).toBeVisible();
  await expect(getVisibleText(page, /^11:00 AM – 12:00 PM/)).toBeVisible();
});

test('assigning an appointment offers to tell the technician', async ({ page, t }) => {
  const { technician } = await startInDemoShop(page, { plan: 'pro', isEmpty: true });
  await openSchedule(page, t);
  await page.getByRole('radio', { name: technician.member.name }).click();
  await createAppointment(page, t, 12);

  await pressButton(page, t('schedule:notify.action'));

  expect(await getFakeCalls(page, 'shareText')).toEqual([
    [expect.stringMatching(/12:00 PM\nBrake check/)],
  ]);
});

test('a technician on Pro sees only their own appointments', async ({ page, t }) => {
  await startInDemoShop(page, { plan: 'pro', role: 'technician' });

  await createAppointment(page, t, 12);

  await expect(page.getByRole('button', { name: /M – / })).toHaveText([/^Brake check/]);
});
