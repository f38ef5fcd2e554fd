import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '@/components/ui/AddRow';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useFeature, useRecordsBy } from '@/store/hooks';

import { ContractRow } from './ContractRow';
import { useToday } from '../hooks/useToday';

/** Renders nothing on a plan without contracts. */
export function CustomerContractsSection({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('contracts');
  const navigation = useAppNavigation();
  const today = useToday();
  const contracts = useRecordsBy('contracts', 'customerId', customerId);
  if (!useFeature('contracts')) return null;

  return (
    <Section title={t('title')}>
      <ListCard>
        {contracts.map((contract) => (
          <ContractRow key={contract.id} contract={contract} today={today} />
        ))}
        <AddRow
          label={t('new')}
          onPress={() => navigation.navigate('ContractForm', { customerId })}
        />
      </ListCard>
    </Section>
  );
}
