import { DEFAULT_UNIT, LOCAL_VERSION, type Collection, type RecordOf } from '@/domain/records';

type RecordDefaults = {
  [Name in Collection]: Omit<RecordOf<Name>, 'id' | 'createdAt' | 'version'>;
};

/** The server's defaults. A required field is empty here, which its validation refuses. */
// prettier-ignore
const RECORD_DEFAULTS: RecordDefaults = {
  workspaces: {
    name: '', lineOfWork: 'automotive', locale: 'pt-BR', currency: 'BRL',
    timeZone: 'America/Sao_Paulo', taxId: null, phone: null, email: null, address: '', city: '',
    pixKey: null, pixKeyType: null, logoUrl: null,
    quoteValidityDays: 10, paymentTerms: '', warrantyDays: 90, warrantyText: '',
    plan: 'free', billingPeriod: 'month', planExpiresAt: null,
  },
  members: { userId: null, name: '', email: '', role: 'owner', permissions: [], active: true },
  customers: {
    name: '', phone: null, email: null, taxId: null, address: '', notes: '', deletedAt: null,
  },
  assets: {
    customerId: null, kind: 'vehicle', label: '', plate: null, serial: null, deletedAt: null,
  },
  catalogItems: {
    type: 'service', name: '', priceCents: 0, unit: DEFAULT_UNIT, aliases: [], assetAliases: [],
  },
  checklistTemplates: { name: '', items: [] },
  stages: { name: '', position: 0 },
  contracts: {
    customerId: '', title: '', valueCents: 0,
    startDate: '', endDate: null, recurrence: null, lastPeriod: null,
  },
  orders: {
    number: null, status: 'quote', revision: 1, countedMonth: '', updatedAt: '',
    customerId: null, assetId: null, assigneeId: null, stageId: null,
    discountCents: 0, totalCents: 0, paidCents: 0, customerNotes: '', internalNotes: '',
    sentAt: null, approvedAt: null, startedAt: null, completedAt: null, cancelledAt: null,
    signaturePath: '', signerName: '', signedAt: null, linkToken: null, linkUrl: null,
    rejectedAt: null, rejectionComment: '', rating: null, ratingComment: '',
    contractId: null, contractPeriod: null,
  },
  orderItems: {
    orderId: '', catalogItemId: null, type: 'service', name: '', qty: '1', unit: DEFAULT_UNIT,
    unitPriceCents: 0, priceMissing: false, aiFilled: false, position: 0,
  },
  orderEvents: {
    orderId: '', type: 'created', position: 0, mutationId: null,
    actorType: 'member', actorMemberId: null, amountCents: null, rating: null, comment: '',
  },
  checklistEntries: { orderId: '', item: '', state: null, note: '', position: 0 },
  attachments: {
    orderId: '', name: '', mime: '', size: 0, internal: false,
    uploaded: false, url: null, thumbnailUrl: null,
  },
  appointments: {
    orderId: null, customerId: null, memberId: null,
    title: '', notes: '', start: '', end: '', reminderMinutes: 60,
  },
  paymentRequests: {
    orderId: '', amountCents: 0, providerRef: '', status: 'pending', reportedPaidAt: null,
  },
  payments: {
    orderId: '', amountCents: 0, method: 'cash', paidAt: '', voidedAt: null,
    receivedById: null, paymentRequestId: null,
  },
  invoices: { orderId: '', status: 'draft', number: null, pdfUrl: null, errorMsg: '', amountCents: 0, environment: 'test', issuedAt: null, isCancelling: false },
};

export function buildDefaultRecord<Name extends Collection>(
  collection: Name,
  id: string,
  createdAt: string,
): RecordOf<Name> {
  const defaults: object = RECORD_DEFAULTS[collection];
  return { ...defaults, id, createdAt, version: LOCAL_VERSION } as RecordOf<Name>;
}
