import { addEventListener as addLinkListener } from 'expo-linking';
import { getResolvedSharedPayloadsAsync } from 'expo-sharing';

import { deviceIncomingShares } from './incomingShares';

let mockPayloads = [];

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'copy' }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockPayloads,
  getResolvedSharedPayloadsAsync: jest.fn(async () => mockPayloads),
  clearSharedPayloads: () => (mockPayloads = []),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    extension: '',
    async copy() {
      if (mockPayloads.length === 0) throw new Error('Clearing the payloads deleted the file.');
    },
  })),
}));

/** Launches the app with `payloads`, raises the link event too, and returns what is reported. */
async function receiveShare(payloads) {
  jest.clearAllMocks();
  mockPayloads = payloads;
  const reports = [];
  const addReport = (report) => reports.push(report);
  deviceIncomingShares.subscribe(addReport, addReport);
  addLinkListener.mock.calls[0][1]();
  await new Promise((resolve) => setTimeout(resolve));
  return reports;
}

test.each([
  ['file', 'application/pdf'],
  ['text', 'text/csv'],
])('a %s payload of type %s is copied and reported once', async (shareType, mimeType) => {
  const reports = await receiveShare([
    { shareType, mimeType, value: 'content://files/1', originalName: 'laudo' },
  ]);

  expect(reports).toEqual([
    { files: [{ uri: 'file:///cache/copy', name: 'laudo', mime: mimeType }], text: '' },
  ]);
});

test('a shared address is reported as text and never requested', async () => {
  const reports = await receiveShare([{ shareType: 'url', value: 'https://example.com' }]);

  expect(reports).toEqual([{ files: [], text: 'https://example.com' }]);
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});
