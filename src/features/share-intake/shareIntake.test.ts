import { MAX_FILE_BYTES } from '@/store/storage/LocalFiles';
import { buildRecord } from '@/store/testing/buildRecord';
import { createTestStore } from '@/store/testing/createTestStore';

import { addSharedContent } from './addSharedContent';
import { findSharedCapture } from './sharedCapture';

const PDF = { uri: 'file:///a', name: 'laudo.pdf', mime: 'application/pdf' };
const PHOTO = { uri: 'file:///b', name: 'foto.heic', mime: 'image/heic' };
const VOICE_NOTE = { uri: 'file:///c', name: 'PTT-01.opus', mime: 'application/octet-stream' };
const order = buildRecord('orders', { internalNotes: 'Senha 1234' });

test.each([
  ['audio', { files: [PHOTO, VOICE_NOTE], text: 'Oi' }],
  ['text', { files: [PHOTO], text: 'Oi' }],
  ['image', { files: [PDF, PHOTO], text: '' }],
  [undefined, { files: [PDF], text: '' }],
])('the capture type is %s', (expected, content) => {
  expect(findSharedCapture(content)?.type).toBe(expected);
});

test('a file that is too large does not stop the next one', async () => {
  const store = await createTestStore({ records: { orders: [order] } });
  const video = { uri: 'x'.repeat(MAX_FILE_BYTES + 1), name: 'video.mp4', mime: 'video/mp4' };

  const failures = await addSharedContent(store, order.id, { files: [video, PDF], text: '' });

  expect(failures).toMatchObject([{ name: 'video.mp4', error: { code: 'file_too_large' } }]);
  expect(store.records.list('attachments')).toMatchObject([{ name: 'laudo.pdf', internal: true }]);
});

test('a message is appended to the internal notes', async () => {
  const store = await createTestStore({ records: { orders: [order] } });

  await addSharedContent(store, order.id, { files: [], text: 'Busco às 17h' });

  expect(store.records.get('orders', order.id).internalNotes).toBe('Senha 1234\nBusco às 17h');
});
