import { buildRecord } from '@/store/testing/buildRecord';
import { buildSyncResponse } from '@/sync/testing/buildSyncResponse';
import { createTestDataLayer } from '@/sync/testing/createTestDataLayer';

import { markQuoteSent, syncOrderLink } from './orderLink';

const order = buildRecord('orders');
const changes = { orders: [order] };
const edit = { type: 'saveOrder', order: { id: order.id, customerNotes: 'Barulho' } };

function createDataLayer(handleRequest = ({ body }) => buildSyncResponse(body, { changes })) {
  return createTestDataLayer({ isSignedIn: true, records: changes, handleRequest });
}

test('the link is given only after the pending edits are pushed', async () => {
  const dataLayer = await createDataLayer();
  await dataLayer.store.dispatch(edit);

  const { linkUrl } = await syncOrderLink(dataLayer, order.id);

  expect(linkUrl).toBe(order.linkUrl);
  expect(dataLayer.store.state.getState().outbox).toEqual([]);
});

test('the link is withheld while the server rejects an edit of the order', async () => {
  const error = { code: 'status_conflict', message: '' };
  const dataLayer = await createDataLayer(({ body }) =>
    buildSyncResponse(body, {
      changes,
      results: body.mutations.map(({ mutationId }) => ({ mutationId, status: 'rejected', error })),
    }),
  );
  await dataLayer.store.dispatch(edit);

  await expect(syncOrderLink(dataLayer, order.id)).rejects.toMatchObject({ code: 'link_outdated' });
});

test('sending a drop-off receipt leaves the quote to be sent', async () => {
  const dataLayer = await createDataLayer();

  await markQuoteSent(dataLayer, await syncOrderLink(dataLayer, order.id));

  expect(dataLayer.store.records.get('orders', order.id).sentAt).toBeNull();
});
