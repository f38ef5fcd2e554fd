import type { Page } from '@playwright/test';

import { chooseFile } from './fixtures';

export const CUSTOMERS_CSV = [
  'Clientes da oficina;;;;',
  'Nome;Celular;Veículo;Placa;Última visita',
  'Conceição Araújo;(11) 98123-4567;Onix;FGH-4J56;03/12/2026',
  'Sebastião Brandão;(11) 97234-5678;Strada;KLM-7890;18/11/2026',
  'Lúcia Gonçalves;5,51199E+12;HB20;;02/10/2026',
  'Mercadinho São José;(11) 3345-6789;;;',
].join('\r\n');

/** Presses `buttonName` and picks `text` as a file in the encoding of Brazilian Excel. */
export async function chooseCsvFile(page: Page, buttonName: string | RegExp, text: string) {
  await chooseFile(page, buttonName, {
    name: 'planilha.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text, 'latin1'),
  });
}
