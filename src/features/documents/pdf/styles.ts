import { PAGE_MARGIN_POINTS } from '@/adapters/pageFormat';
import { COLORS } from '@/theme/tokens';

import { html } from './markup';

const colors = COLORS.light;

/** Photos are inline blocks, which every print engine moves whole to the next page. */
// prettier-ignore
export const DOCUMENT_STYLES = html`<style>
  @page {
    size: A4; margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-right { content: counter(page) ' / ' counter(pages); color: ${colors['text-muted']}; font: 10px sans-serif; }
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    color: ${colors.text}; font: 13px/1.45 -apple-system, Roboto, Arial, sans-serif;
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
  }
  @media screen {
    main { margin: 8px 28px 28px; padding: 40px; border: 1px solid ${colors.border}; border-radius: 12px; background: ${colors.surface}; }
  }
  section { margin-top: 22px; }
  h2, th { color: ${colors['text-muted']}; font-size: 10px; font-weight: 600; letter-spacing: .06em; text-align: left; text-transform: uppercase; }
  h2 { margin-bottom: 5px; break-after: avoid; }
  small { display: block; color: ${colors['text-muted']}; font-size: 11.5px; }
  tr, .columns, .unbroken { break-inside: avoid; }

  header { display: flex; align-items: center; gap: 16px; padding-bottom: 18px; border-bottom: 3px solid ${colors.primary}; }
  .logo { height: 68px; max-width: 150px; object-fit: contain; }
  .monogram { flex: none; width: 64px; border-radius: 16px; background: ${colors.inverse}; color: ${colors['on-inverse']}; font-size: 24px; font-weight: 700; line-height: 64px; text-align: center; }
  .business { flex: 1; }
  .business strong { font-size: 20px; line-height: 1.25; letter-spacing: -.02em; }
  .reference { text-align: right; white-space: nowrap; }
  .reference h1 { color: ${colors['primary-text']}; font-size: 12px; letter-spacing: .06em; text-transform: uppercase; }
  .reference strong { font-size: 26px; line-height: 1.2; letter-spacing: -.02em; }

  .columns { display: flex; gap: 16px; }
  .columns > * { flex: 1; }
  .panel { padding: 12px 14px; border-radius: 12px; background: ${colors.background}; }
  .panel strong { font-size: 15px; }
  .notice { padding: 10px 14px; border-radius: 12px; font-weight: 600; }

  table { width: 100%; border-collapse: collapse; }
  th { padding: 5px 0; border-bottom: 1px solid ${colors.text}; }
  td { padding: 7px 0; border-bottom: 1px solid ${colors.border}; vertical-align: top; }
  .numeric { width: 100px; padding-left: 12px; font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }
  .totals { width: 300px; margin: 14px 0 0 auto; }
  .totals p { display: flex; align-items: center; justify-content: space-between; padding: 3px 14px; }
  .totals .total { margin: 6px 0; padding: 10px 14px; border-radius: 12px; background: ${colors.inverse}; color: ${colors['on-inverse']}; font-size: 18px; font-weight: 700; }
  .totals .balance { margin-top: 4px; padding-top: 7px; border-top: 1px solid ${colors.text}; font-weight: 700; }
  .totals small { padding: 0 14px; text-align: right; }

  .badge { padding: 2px 9px; border-radius: 99px; background: ${colors['neutral-fill']}; font-size: 11px; font-weight: 600; }
  .ok { background: ${colors['success-fill']}; color: ${colors.success}; }
  .fail { background: ${colors['danger-fill']}; color: ${colors.danger}; }
  .photo { display: inline-block; width: 32.4%; height: 172px; margin-bottom: 9px; border-radius: 8px; background: ${colors.background}; object-fit: contain; vertical-align: top; }
  .photo + .photo { margin-left: 1.3%; }

  .signature { max-width: 340px; margin: 0 auto; padding: 0 16px; text-align: center; }
  .signature svg { display: block; width: 100%; height: 90px; margin-bottom: 5px; border-bottom: 1px solid ${colors['border-strong']}; fill: none; stroke: ${colors.text}; stroke-linecap: round; stroke-linejoin: round; }
  .amount { font-size: 38px; font-weight: 700; line-height: 1.2; letter-spacing: -.025em; }
  .statement { margin-top: 8px; font-size: 15px; }
  footer { margin-top: 20px; break-before: avoid; text-align: center; }
</style>`;
