import { randomUUID } from 'node:crypto';

import type { Collection, RecordOf } from '@/domain/records';

import { buildDefaultRecord } from '../mutations/recordDefaults';

const CREATED_AT = '2027-01-05T12:00:00.000Z';

const SAMPLE_FIELDS: { [Name in Collection]?: Partial<RecordOf<Name>> } = {
  workspaces: { name: 'Oficina do Zé' },
  members: { name: 'Zé', email: 'ze@example.com' },
  customers: { name: 'Ana Souza' },
  assets: { label: 'Civic' },
  catalogItems: { name: 'Troca de óleo', priceCents: 12000 },
  checklistTemplates: { name: 'Revisão' },
  stages: { name: 'Diagnóstico' },
  contracts: { title: 'Manutenção mensal', startDate: '2027-01-05' },
  orders: {
    number: 1,
    countedMonth: '2027-01',
    updatedAt: CREATED_AT,
    linkToken: 'a'.repeat(32),
    linkUrl: `https://ditofeito.example/l/${'a'.repeat(32)}`,
  },
  orderItems: { name: 'Troca de óleo', unitPriceCents: 12000 },
  checklistEntries: { item: 'Pneus' },
  attachments: { name: 'photo.jpg', mime: 'image/jpeg' },
  appointments: { start: '2027-01-06T12:00:00.000Z', end: '2027-01-06T13:00:00.000Z' },
  paymentRequests: { amountCents: 10000 },
  payments: { amountCents: 10000, paidAt: CREATED_AT },
};

/** Builds a record as the server sends it. An order's totals are not derived from its rows. */
export function buildRecord<Name extends Collection>(
  collection: Name,
  fields: Partial<RecordOf<Name>> = {},
): RecordOf<Name> {
  const defaults = buildDefaultRecord(collection, randomUUID(), CREATED_AT);
  return { ...defaults, version: 1, ...SAMPLE_FIELDS[collection], ...fields };
}
