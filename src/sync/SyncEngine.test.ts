import { buildNewOrder } from '@/store/testing/buildMutation';
import { buildRecord } from '@/store/testing/buildRecord';

import { DataLayer } from './DataLayer';
import { POLL_INTERVAL_MS } from './SyncEngine';
import { buildSyncResponse } from './testing/buildSyncResponse';
import { createTestDataLayer } from './testing/createTestDataLayer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('in the foreground', () => {
  async function startPhone() {
    const server = jest.fn(({ body }) => buildSyncResponse(body));
    const socket = { send: jest.fn(), close: jest.fn() };
    const openSocket = jest.fn(() => socket);
    const dataLayer = await createTestDataLayer({
      isSignedIn: true,
      handleRequest: server,
      openSocket,
    });
    dataLayer.setDeviceState({ isForeground: true });
    await jest.advanceTimersByTimeAsync(0);
    server.mockClear();
    return { dataLayer, server, socket, openSocket };
  }

  test('polls every 30 seconds', async () => {
    const { server } = await startPhone();

    await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

    expect(server).toHaveBeenCalledTimes(2);
  });

  test('sends a change at once', async () => {
    const { dataLayer, server } = await startPhone();

    await dataLayer.store.dispatch(buildNewOrder());
    await jest.advanceTimersByTimeAsync(0);

    expect(server).toHaveBeenCalledTimes(1);
  });

  test.each([{ isForeground: false }, { isOnline: false }])('stops on %j', async (deviceState) => {
    const { dataLayer, server, socket } = await startPhone();

    dataLayer.setDeviceState(deviceState);
    await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

    expect(server).not.toHaveBeenCalled();
    expect(socket.close).toHaveBeenCalled();
  });

  test('backs off while the server fails', async () => {
    const { dataLayer, server } = await startPhone();
    server.mockRejectedValue(new Error('Offline'));

    await dataLayer.store.dispatch(buildNewOrder());
    await jest.advanceTimersByTimeAsync(31_000);

    expect(server).toHaveBeenCalledTimes(6);
  });

  test.each([
    [1, 0],
    [2, 1],
  ])(
    'at version 1, a live update to version %i causes %i pulls',
    async (version, expectedCount) => {
      const { server, socket } = await startPhone();

      socket.onmessage({ data: JSON.stringify({ version }) });
      await jest.advanceTimersByTimeAsync(0);

      expect(server).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test("the live update of the phone's own change causes no second request", async () => {
    const { dataLayer, server, socket } = await startPhone();
    server.mockImplementationOnce(({ body }) => {
      socket.onmessage({ data: JSON.stringify({ version: 2 }) });
      return buildSyncResponse(body);
    });

    await dataLayer.store.dispatch(buildNewOrder());
    await jest.advanceTimersByTimeAsync(0);

    expect(server).toHaveBeenCalledTimes(1);
  });

  test('reconnects a closed socket', async () => {
    const { socket, openSocket } = await startPhone();

    socket.onclose();
    await jest.advanceTimersByTimeAsync(1000);

    expect(openSocket).toHaveBeenCalledTimes(2);
  });
});

describe('uploads', () => {
  const attachments = [0, 1].map((index) =>
    buildRecord('attachments', { id: `photo-${index}`, orderId: 'order' }),
  );

  /** Restarts the app after the photos are taken, so each test also shows that the queue survives. */
  async function startUploads(handleUpload) {
    const { store, dependencies } = await createTestDataLayer({
      isSignedIn: true,
      records: { attachments },
      handleRequest: (request) =>
        request.url === '/media'
          ? handleUpload(request)
          : buildSyncResponse(request.body, { changes: { attachments } }),
    });
    for (const { id } of attachments) await store.files.savePhoto(id, 'file:///camera.jpg');
    const dataLayer = await DataLayer.open(dependencies);
    await dataLayer.store.loadHistory();
    return {
      engine: dataLayer.engine,
      outcome: dataLayer.engine.uploadNow().catch((error) => error.code),
    };
  }

  function sendSlowly({ signal, onUploadProgress }, progressIntervalMs) {
    setInterval(() => onUploadProgress({ progress: 0.5 }), progressIntervalMs);
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      setTimeout(() => resolve({}), 60_000);
    });
  }

  test.each([
    [14_000, undefined],
    [16_000, 'needs_connection'],
  ])(
    'with progress every %i ms, a long upload gives the error %s',
    async (intervalMs, expected) => {
      const { outcome } = await startUploads((request) => sendSlowly(request, intervalMs));

      await jest.advanceTimersByTimeAsync(120_000);

      expect(await outcome).toBe(expected);
    },
  );

  test('a refused file is reported, and the next one is sent', async () => {
    const refusal = { status: 413, data: { code: 'file_too_large', message: '' } };
    const handleUpload = jest.fn(() => ({})).mockReturnValueOnce(refusal);
    const { engine, outcome } = await startUploads(handleUpload);

    await outcome;

    expect(engine.uploader.state.getState().errorCodes).toEqual({ 'photo-0': 'file_too_large' });
    expect(handleUpload).toHaveBeenCalledTimes(2);
  });

  test('a file that raises a server error does not hold back the next one', async () => {
    const handleUpload = jest.fn(() => ({})).mockReturnValueOnce({ status: 500 });
    const { outcome } = await startUploads(handleUpload);

    expect(await outcome).toBe('needs_connection');
    expect(handleUpload).toHaveBeenCalledTimes(2);
  });
});
