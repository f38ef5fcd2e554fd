import type { IssuerValues } from './invoiceForms';

export const SETUP_STEPS = ['certificate', 'company', 'service', 'environment'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];
export type IssuerStep = Exclude<SetupStep, 'certificate'>;

export const STEP_FIELDS: Record<IssuerStep, (keyof IssuerValues)[]> = {
  company: ['taxId', 'municipality', 'taxRegime', 'taxRate', 'municipalRegistration'],
  service: ['serviceCode', 'nbsCode', 'municipalServiceCode'],
  environment: ['environment'],
};

export function getAdjacentStep(step: SetupStep, offset: 1 | -1): SetupStep | undefined {
  return SETUP_STEPS[SETUP_STEPS.indexOf(step) + offset];
}
