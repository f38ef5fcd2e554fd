import { z } from 'zod';

import { buildNewOrder, buildPayment } from '@/store/testing/buildMutation';
import { buildRecord } from '@/store/testing/buildRecord';

import { DataLayer } from './DataLayer';
import { buildSyncResponse } from './testing/buildSyncResponse';
import { createTestDataLayer } from './testing/createTestDataLayer';

const UNAUTHORIZED = { status: 401, data: { code: 'token_not_valid', message: '' } };

function buildSignIn(workspaceFields = {}) {
  const workspace = buildRecord('workspaces', workspaceFields);
  const member = buildRecord('members');
  return { access: 'a', refresh: 'r', userId: member.id, email: member.email, workspace, member };
}

describe('session', () => {
  function createExpiredPhone(handleRefresh) {
    return createTestDataLayer({
      isSignedIn: true,
      handleRequest({ url, headers }) {
        if (url === '/auth/refresh') return handleRefresh();
        return headers.Authorization === 'Bearer new' ? {} : UNAUTHORIZED;
      },
    });
  }

  test('simultaneous requests with an expired token share one refresh', async () => {
    const handleRefresh = jest.fn(() => ({ data: { access: 'new', refresh: 'next' } }));
    const { apiClient } = await createExpiredPhone(handleRefresh);

    await Promise.all([apiClient.get('/first'), apiClient.get('/second')]);

    expect(handleRefresh).toHaveBeenCalledTimes(1);
  });

  test('a refresh that cannot reach the server keeps the session', async () => {
    const { syncNow, sessions } = await createExpiredPhone(() => ({ status: 503 }));

    await expect(syncNow()).rejects.toMatchObject({ code: 'needs_connection' });

    expect(sessions.session.status).toBe('active');
  });

  test('an expired session keeps the queue', async () => {
    const { syncNow, store, dependencies } = await createExpiredPhone(() => UNAUTHORIZED);
    await store.dispatch(buildNewOrder());

    await expect(syncNow()).rejects.toMatchObject({ code: 'session_expired' });

    expect((await DataLayer.open(dependencies)).store.records.list('orders')).toHaveLength(1);
  });

  test("another account sees none of the first one's unsent orders", async () => {
    const dataLayer = await createTestDataLayer({ isSignedIn: true });
    await dataLayer.store.dispatch(buildNewOrder());

    await dataLayer.startSession(buildSignIn(), { mergeGuestData: true });

    expect(dataLayer.store.records.list('orders')).toEqual([]);
  });

  test('a session that outlived a reinstall pulls its workspace before the app opens', async () => {
    const { store, dependencies } = await createTestDataLayer({
      isSignedIn: true,
      handleRequest: ({ body }) =>
        buildSyncResponse(body, {
          changes: { workspaces: [store.workspace], members: [store.member] },
        }),
    });
    dependencies.keyValueStorage.values.clear();

    expect((await DataLayer.open(dependencies)).store.workspace).toEqual(store.workspace);
  });
});

describe("a guest's data", () => {
  async function createGuest() {
    const dataLayer = await createTestDataLayer({ workspace: { name: 'Guest', city: 'Recife' } });
    const input = buildNewOrder();
    await dataLayer.store.dispatch(input);
    await dataLayer.store.dispatch(buildPayment(input.order.id, 10000));
    return dataLayer;
  }

  test('is visible in the account before it is uploaded, and leaves the guest', async () => {
    const dataLayer = await createGuest();

    await dataLayer.startSession(buildSignIn(), { mergeGuestData: true });
    expect(dataLayer.store.records.list('orders')).toMatchObject([{ paidCents: 10000 }]);

    await dataLayer.signOut();
    expect(dataLayer.store.hasWorkspace).toBe(false);
  });

  test('sends each payment by itself too, in case the server already has its order', async () => {
    const dataLayer = await createGuest();

    await dataLayer.startSession(buildSignIn(), { mergeGuestData: true });

    const { mutation } = dataLayer.store.state.getState().outbox.at(-1);
    expect(mutation).toMatchObject({ type: 'recordPayment', amountCents: 10000 });
  });

  test('returns at sign-out when it was not merged', async () => {
    const dataLayer = await createGuest();
    await dataLayer.startSession(buildSignIn(), { mergeGuestData: false });

    await dataLayer.signOut({ eraseData: true });

    expect(dataLayer.store.records.list('orders')).toHaveLength(1);
  });

  test('fills only the blank fields of the business profile', async () => {
    const dataLayer = await createGuest();

    await dataLayer.startSession(buildSignIn({ name: 'Account' }), { mergeGuestData: true });

    expect(dataLayer.store.workspace).toMatchObject({ name: 'Account', city: 'Recife' });
  });

  test('includes drafts and their files', async () => {
    const dataLayer = await createGuest();
    const slot = { name: 'draft', schema: z.string() };
    await dataLayer.store.localValues.write(slot, 'Civic');
    await dataLayer.store.files.savePhoto('photo', 'file:///camera.jpg');

    await dataLayer.startSession(buildSignIn(), { mergeGuestData: true });

    expect(await dataLayer.store.localValues.read(slot)).toBe('Civic');
    expect(dataLayer.store.files.get('photo')).toMatchObject({ mime: 'image/jpeg' });
  });

  test.each([0, 2, 4, 5, 6, 7, 8, 10, 12])(
    'survives a kill after %i writes of the merge',
    async (writeCount) => {
      const dataLayer = await createGuest();
      const storage = dataLayer.dependencies.keyValueStorage;
      storage.failWritesAfter(writeCount);
      await Promise.allSettled([dataLayer.startSession(buildSignIn(), { mergeGuestData: true })]);
      storage.failWritesAfter(Infinity);

      const { store } = await DataLayer.open(dataLayer.dependencies);

      expect(store.records.list('orders')).toMatchObject([{ paidCents: 10000 }]);
    },
  );
});
