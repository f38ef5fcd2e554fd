import { addDays } from 'date-fns/addDays';

import { renderItemTables } from './itemTables';
import { renderDocument, renderParties, renderSignature, renderWarning } from './layout';
import { html, renderLines, type Markup, type MarkupValue } from './markup';
import { getDocumentKind, type OrderContext } from '../orderContext';

const PHOTOS_PER_ROW = 3;

function renderParagraph(title: string, text: string): MarkupValue {
  if (!text) return null;
  return html`
    <div>
      <h2>${title}</h2>
      <p>${renderLines(text)}</p>
    </div>
  `;
}

/** Each sending renews the validity, so it counts from today. */
function formatValidity(context: OrderContext): string {
  const { workspace, currentTime, formatDate } = context;
  if (getDocumentKind(context) !== 'quote' || workspace.quoteValidityDays === 0) return '';
  return formatDate(addDays(currentTime, workspace.quoteValidityDays), 'PPP');
}

function renderTerms(context: OrderContext): Markup {
  const { t, order, workspace, formatDate } = context;
  const { warrantyDays, warrantyText, paymentTerms } = workspace;
  const warrantyPeriod = warrantyDays > 0 ? t('document.days', { count: warrantyDays }) : '';
  const paragraphs = [
    renderParagraph(t('document.validUntil'), formatValidity(context)),
    order.completedAt &&
      renderParagraph(t('document.completedOn'), formatDate(order.completedAt, 'PPP')),
    renderParagraph(t('document.paymentTerms'), paymentTerms),
    renderParagraph(t('document.warranty'), `${warrantyPeriod}\n${warrantyText}`.trim()),
  ];
  return html`<section class="columns">${paragraphs}</section>`;
}

function renderChecklist({ t, checklist }: OrderContext): MarkupValue {
  if (checklist.length === 0) return null;
  const rows = checklist.map(
    ({ item, note, state }) => html`
      <tr>
        <td>${item}<small>${renderLines(note)}</small></td>
        <td class="numeric">
          <span class="badge ${state}">${t(`checklists:state.${state ?? 'unanswered'}`)}</span>
        </td>
      </tr>
    `,
  );
  return html`
    <section>
      <table>
        <thead>
          <tr>
            <th colspan="2">${t('checklists:title')}</th>
          </tr>
        </thead>
        <tbody>
          ${rows}
        </tbody>
      </table>
    </section>
  `;
}

function renderPhotos({ t }: OrderContext, photoUris: string[]): MarkupValue {
  if (photoUris.length === 0) return null;
  const photos = photoUris.map((uri) => html`<img class="photo" src="${uri}" alt="" />`);
  const rows: Markup[] = [];
  for (let index = 0; index < photos.length; index += PHOTOS_PER_ROW) {
    const heading = index === 0 && html`<h2>${t('document.photos')}</h2>`;
    const rowPhotos = photos.slice(index, index + PHOTOS_PER_ROW);
    rows.push(html`<div class="unbroken">${heading}${rowPhotos}</div>`);
  }
  return html`<section>${rows}</section>`;
}

function renderSignatures({ t, order, customer, workspace, formatDate }: OrderContext): Markup {
  const caption = order.signedAt
    ? t('document.signedAt', { date: formatDate(order.signedAt, 'Pp') })
    : t('document.customer');
  return html`
    <section class="columns">
      ${renderSignature(order.signerName || (customer?.name ?? ''), caption, order.signaturePath)}
      ${renderSignature(workspace.name, t('document.provider'))}
    </section>
  `;
}

/** Returns the HTML of a quote, a work order or a drop-off receipt. Images are data URIs. */
export function renderOrderDocument(
  context: OrderContext,
  { logoUri, photoUris }: { logoUri: string | null; photoUris: string[] },
): string {
  const { t, order } = context;
  const kind = getDocumentKind(context);
  const notes = renderParagraph(t('document.notes'), order.customerNotes);
  const checklist = renderChecklist(context);
  const signatures = renderSignatures(context);

  return renderDocument(context, {
    title: t(`kinds.${kind}`),
    reference: order.number !== null && t('document.number', { number: order.number }),
    date: order.createdAt,
    logoUri,
    sections: [
      order.status === 'cancelled' && renderWarning(t('document.cancelled')),
      renderParties(context),
      notes && html`<section>${notes}</section>`,
      // The signatures follow what is agreed to: the condition at drop-off, or else the amounts.
      kind === 'dropOff'
        ? [checklist, signatures]
        : [renderItemTables(context), renderTerms(context), signatures, checklist],
      renderPhotos(context, photoUris),
    ],
  });
}
