import { test } from './support/fakeMedia';
import { openFinancial } from './support/finance';
import { expect, pressButton } from './support/fixtures';
import { startInDemoShop } from './support/startApp';

const TRANSCRIPTION_TIMEOUT_MS = 60_000;

test('a spoken question is answered', async ({ page, t, setMicrophoneSpeech }) => {
  await setMicrophoneSpeech('What is the average ticket?');
  await startInDemoShop(page, { plan: 'pro' });
  await openFinancial(page, t);

  await pressButton(page, 'Ask by voice');

  await expect(page.getByRole('heading', { name: 'Average ticket' })).toBeVisible({
    timeout: TRANSCRIPTION_TIMEOUT_MS,
  });
});
