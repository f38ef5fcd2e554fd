/** The records of a workspace, named after the server's schema. */

import type { components } from '@/api/schema';

type Schemas = components['schemas'];

export type Workspace = Schemas['Workspace'];
export type Member = Schemas['Member'];
export type Customer = Schemas['Customer'];
export type Asset = Schemas['Asset'];
export type CatalogItem = Schemas['CatalogItem'];
export type ChecklistTemplate = Schemas['ChecklistTemplate'];
export type Stage = Schemas['Stage'];
export type Contract = Schemas['Contract'];
export type OrderItem = Schemas['OrderItem'];
export type OrderEvent = Schemas['OrderEvent'];
export type ChecklistEntry = Schemas['ChecklistEntry'];
export type Attachment = Schemas['Attachment'];
export type Appointment = Schemas['Appointment'];
export type PaymentRequest = Schemas['PaymentRequest'];
export type Payment = Schemas['Payment'];
export type Invoice = Schemas['Invoice'];

export interface Order extends Omit<Schemas['Order'], 'number' | 'linkToken' | 'linkUrl'> {
  /** Null until the server numbers a member's order. A guest's orders are numbered on the phone. */
  number: number | null;
  /** Null until the order is on the server. */
  linkToken: string | null;
  linkUrl: string | null;
}

export type LineOfWork = Workspace['lineOfWork'];
export type Plan = Workspace['plan'];
export type BillingPeriod = Workspace['billingPeriod'];
export type PixKeyType = NonNullable<Workspace['pixKeyType']>;
export type Permission = Member['permissions'][number];
export type AssetKind = Asset['kind'];
export type ItemType = OrderItem['type'];
export type OrderStatus = Order['status'];
export type OrderEventType = OrderEvent['type'];
export type PaymentMethod = Payment['method'];

export type Collection = keyof Schemas['Changes'];
type RecordTypes = {
  [Name in Collection]: Name extends 'orders' ? Order : Schemas['Changes'][Name][number];
};
export type RecordOf<Name extends Collection> = RecordTypes[Name];
export type AnyRecord = RecordOf<Collection>;

/** The `version` of a record that the server has not stored. */
export const LOCAL_VERSION = 0;

export const LINES_OF_WORK: readonly LineOfWork[] = ['automotive', 'electronics', 'equipment'];
export const ITEM_TYPES: readonly ItemType[] = ['service', 'part'];
export const DEFAULT_UNIT = 'un';

export const ASSET_KIND_BY_LINE_OF_WORK: Record<LineOfWork, AssetKind> = {
  automotive: 'vehicle',
  electronics: 'device',
  equipment: 'equipment',
};

/** An order has at most one active invoice. */
export function isActiveInvoice({ status }: Invoice): boolean {
  return status !== 'rejected' && status !== 'cancelled';
}
