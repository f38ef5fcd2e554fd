import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { buildAddItem, buildSetCustomer } from '@/features/order-editor/testing/operations';
import { recorder } from '@/testing/audio.mock';
import { pressButton, renderApp, renderFirstLaunch, trackListeners } from '@/testing/renderApp';

const TRANSCRIPT = 'ana, alinhamento 80';
const backListeners = trackListeners(BackHandler);
const appStateListeners = trackListeners(AppState);

function handleRequest({ url }) {
  if (url === '/auth/guest') return { data: { token: 'guest' } };
  const operations = [buildSetCustomer(), buildAddItem()];
  return { data: { outcome: 'parsed', transcript: TRANSCRIPT, operations } };
}

async function typeJob() {
  await pressButton('New order');
  await pressButton('Type');
  fireEvent.changeText(await screen.findByLabelText(/^Write it as you would say it/), TRANSCRIPT);
}

async function fillNewOrder() {
  await typeJob();
  await pressButton('Fill order');
  await screen.findByText('Alinhamento');
}

async function startRecording() {
  fireEvent(screen.getByLabelText('New order'), 'longPress');
  await screen.findByText('Listening');
}

function pressBackButton() {
  return act(async () => backListeners.findLast((listener) => listener()));
}

test('a first launch leads through onboarding and a typed fill to a saved order', async () => {
  await renderFirstLaunch(handleRequest);
  await pressButton('Get started');
  await fillNewOrder();

  await pressButton('Save');

  expect(await screen.findByText('Order 1')).toBeOnTheScreen();
  expect(screen.getByText('Ana')).toBeOnTheScreen();
  expect(screen.getByText('1 un × R$80.00')).toBeOnTheScreen();
});

test('Undo AI removes what the fill added', async () => {
  await renderApp({ handleRequest });
  await fillNewOrder();

  await pressButton('Undo AI');

  expect(screen.getByText('AI changes undone')).toBeOnTheScreen();
  expect(screen.queryByText('Alinhamento')).toBeNull();
});

test('a long press on New order records, and Done fills the order', async () => {
  await renderApp({ handleRequest });
  await startRecording();

  await pressButton('Done');

  expect(await screen.findByText('Alinhamento')).toBeOnTheScreen();
  expect(recorder.isRecording).toBe(false);
});

test('a recording is kept when the app enters the background', async () => {
  await renderApp({ handleRequest });
  await startRecording();

  await act(async () => appStateListeners.forEach((listener) => listener('background')));

  expect(await screen.findByText(/^Your recording is kept/)).toBeOnTheScreen();
  expect(recorder.isRecording).toBe(false);
});

test('the back button closes the dialog above a sheet, and keeps the typed text', async () => {
  await renderApp({ handleRequest });
  await typeJob();
  await pressBackButton();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

  await pressBackButton();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
});

test('a screen reader cannot reach the screen under a sheet', async () => {
  await renderApp({ handleRequest });

  await typeJob();

  expect(screen.queryByText('Save')).toBeNull();
  expect(screen.getByText('Save', { includeHiddenElements: true })).toBeOnTheScreen();
});
