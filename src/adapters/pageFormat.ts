export const A4_POINTS = { width: 595, height: 842 };

/** Android takes its margins from the document's `@page` rule, and iOS from the print options. */
export const PAGE_MARGIN_POINTS = 36;
