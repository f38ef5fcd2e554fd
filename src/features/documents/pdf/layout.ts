/** The parts that the order's PDF and the receipt share. */

import { formatPhone, getPhoneCountry } from '@/domain/phone';
import { hasFeature } from '@/domain/plans';
import { formatPlate } from '@/domain/plate';
import type { Customer } from '@/domain/records';
import { formatTaxId, parseTaxId } from '@/domain/taxId';
import { getInitials, joinDetails } from '@/domain/text';

import { html, type Markup, type MarkupValue } from './markup';
import { DOCUMENT_STYLES } from './styles';
import type { OrderContext } from '../orderContext';
import { SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX } from '../signaturePath';

const A4_WIDTH_PIXELS = 794;
const CPF_LENGTH = 11;

type Detail = string | null | false;

function renderDetails(details: Detail[]): Markup[] {
  return details.filter(Boolean).map((detail) => html`<small>${detail}</small>`);
}

function describeTaxId(taxId: string): string {
  if (!parseTaxId(taxId)) return taxId;
  return `${taxId.length === CPF_LENGTH ? 'CPF' : 'CNPJ'} ${formatTaxId(taxId)}`;
}

function renderContact(
  { taxId, address, phone, email }: Pick<Customer, 'taxId' | 'address' | 'phone' | 'email'>,
  currency: string,
): Markup[] {
  return renderDetails([
    taxId && describeTaxId(taxId),
    address,
    joinDetails([phone && formatPhone(phone, getPhoneCountry(currency)), email]),
  ]);
}

function renderBusiness({ workspace, currency }: OrderContext, logoUri: string | null): Markup {
  const initials = getInitials(workspace.name);
  const address = joinDetails([workspace.address, workspace.city]);
  return html`
    ${logoUri && html`<img class="logo" src="${logoUri}" alt="" />`}
    ${!logoUri && initials && html`<div class="monogram">${initials}</div>`}
    <div class="business">
      <strong>${workspace.name}</strong>
      ${renderContact({ ...workspace, address }, currency)}
    </div>
  `;
}

function renderPanel(title: string, name: string, details: Markup[]): Markup {
  return html`
    <div class="panel">
      <h2>${title}</h2>
      <strong>${name}</strong>
      ${details}
    </div>
  `;
}

export function renderParties({ t, customer, asset, currency }: OrderContext): MarkupValue {
  if (!customer && !asset) return null;
  const customerPanel =
    customer &&
    renderPanel(t('document.customer'), customer.name, renderContact(customer, currency));
  const assetPanel =
    asset &&
    renderPanel(
      t(`document.assetKinds.${asset.kind}`),
      asset.label,
      renderDetails([
        asset.plate && t('document.plate', { plate: formatPlate(asset.plate) }),
        asset.serial && t('document.serial', { serial: asset.serial }),
      ]),
    );
  return html`<section class="columns">${customerPanel}${assetPanel}</section>`;
}

export function renderAmountRow(label: string, amount: string, className = ''): Markup {
  return html`<p class="${className}"><span>${label}</span><span>${amount}</span></p>`;
}

export function renderWarning(text: string): Markup {
  return html`<section class="notice fail">${text}</section>`;
}

/** With no `path`, it is a line to sign on paper. */
export function renderSignature(name: string, caption: string, path = ''): Markup {
  return html`
    <div class="signature">
      <svg viewBox="${SIGNATURE_VIEW_BOX}">
        <path d="${path}" stroke-width="${SIGNATURE_STROKE_WIDTH}" />
      </svg>
      <strong>${name}</strong>
      <small>${caption}</small>
    </div>
  `;
}

interface DocumentParts {
  title: string;
  reference: string | false;
  date: string;
  logoUri: string | null;
  sections: MarkupValue[];
}

export function renderDocument(context: OrderContext, parts: DocumentParts): string {
  const { t, locale, workspace, formatDate } = context;
  const hasOwnBrand = hasFeature(workspace.plan, 'own_brand');

  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${A4_WIDTH_PIXELS}" />
        <meta name="format-detection" content="telephone=no" />
        <title>${parts.title} ${parts.reference}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        <main>
          <header>
            ${renderBusiness(context, parts.logoUri)}
            <div class="reference">
              <h1>${parts.title}</h1>
              <strong>${parts.reference}</strong>
              <small>${formatDate(parts.date)}</small>
            </div>
          </header>
          ${parts.sections}
          ${!hasOwnBrand && html`<footer><small>${t('document.madeWith')}</small></footer>`}
        </main>
      </body>
    </html>`.source;
}
