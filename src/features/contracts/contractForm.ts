import { t } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { moneySchema, requiredTextSchema } from '@/components/common/formSchemas';

import { RECURRENCES } from './contractRules';

export const contractSchema = z
  .object({
    customerId: z.string().min(1, { error: () => t('contracts:form.customerRequired') }),
    title: requiredTextSchema,
    valueCents: moneySchema,
    recurrence: z.enum(RECURRENCES).nullable(),
    startDate: z.string(),
    endDate: z.string().nullable(),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: () => t('contracts:form.endBeforeStart'),
  });

type ContractValues = z.input<typeof contractSchema>;
export type ContractFields = z.output<typeof contractSchema>;
export type ContractControl = Control<ContractValues, unknown, ContractFields>;
