import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { A4_POINTS, PAGE_MARGIN_POINTS } from './pageFormat';

export interface Printer {
  /** Renders `html` on A4 pages, and returns the URI of a temporary file named `fileName`. */
  createPdf(html: string, fileName: string): Promise<string>;
  /** Opens the system's print dialog. Resolves when the user cancels it, too. */
  printPdf(uri: string): Promise<void>;
}

const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === IOS_CANCELLATION_CODE;
}

export const devicePrinter: Printer = {
  async createPdf(html, fileName) {
    const margin = PAGE_MARGIN_POINTS;
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, margins, ...A4_POINTS });
    // A messenger shows the file's name, which expo-print makes a UUID.
    const destination = new File(Paths.cache, fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
  printPdf: (uri) =>
    printAsync({ uri }).catch((error: unknown) => {
      if (!isCancellation(error)) throw error;
    }),
};
