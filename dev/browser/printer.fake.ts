import type { Printer } from '@/adapters/printer';

import { recordCall } from './recordCall';

export const fakePrinter: Printer = {
  async createPdf(html, fileName) {
    await recordCall('createPdf', html, fileName);
    return `file:///cache/${fileName}`;
  },
  printPdf: (uri) => recordCall('printPdf', uri),
};
