import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { listReceivables } from '@/domain/balance';
import { useOpenOrders, useRecord } from '@/store/hooks';

const SUGGESTIONS = [
  { name: 'topDebtor', icon: 'people-outline' },
  { name: 'customerDebt', icon: 'person-outline' },
  { name: 'received', icon: 'cash-outline' },
  { name: 'byMethod', icon: 'qr-code-outline' },
  { name: 'byTechnician', icon: 'construct-outline' },
  { name: 'topItems', icon: 'trophy-outline' },
  { name: 'averageTicket', icon: 'calculator-outline' },
  { name: 'openQuotes', icon: 'document-text-outline' },
] as const;

export function QuestionSuggestions({ onAsk }: { onAsk: (text: string) => void }): ReactNode {
  const { t } = useTranslation('reports');
  const receivable = listReceivables(useOpenOrders()).find(({ customerId }) => customerId);
  const debtor = useRecord('customers', receivable?.customerId);

  return (
    <Section title={t('question.suggestions')}>
      <ListCard>
        {SUGGESTIONS.filter(({ name }) => debtor || name !== 'customerDebt').map(
          ({ name, icon }) => {
            const text = t(`suggestions.${name}`, { name: debtor?.name });
            return (
              <ListRow
                key={name}
                leading={<Icon name={icon} color="ai" />}
                title={text}
                chevron={false}
                onPress={() => onAsk(text)}
              />
            );
          },
        )}
      </ListCard>
    </Section>
  );
}
