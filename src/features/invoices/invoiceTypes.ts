import type { components } from '@/api/schema';

type Schemas = components['schemas'];

export type Cancellation = Schemas['InvoiceCancellationRequest'];
export type Certificate = Schemas['Certificate'];
export type InvoicePreview = Schemas['InvoicePreview'];
export type InvoiceSetup = Schemas['InvoiceSetup'];
export type Issuer = Schemas['Issuer'];
export type IssuerRequest = Schemas['IssuerRequest'];
export type Municipality = Schemas['Municipality'];
export type NewInvoice = Schemas['NewInvoiceRequest'];
export type SiteAddress = Schemas['InvoiceAddress'];
export type SiteAddressRequest = Schemas['InvoiceAddressRequest'];
