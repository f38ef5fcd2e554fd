/** HTML that is safe to embed. Only `html` creates it. */
export interface Markup {
  readonly source: string;
}

export type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except other markup. False and null render nothing. */
export function html(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: strings.map((text, index) => text + renderValue(values[index])).join('') };
}

/** Keeps the line breaks of `text`. */
export function renderLines(text: string): Markup[] {
  return text.split('\n').map((line, index) => html`${index > 0 && html`<br />`}${line}`);
}
