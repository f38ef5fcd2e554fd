import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetVisibilityProps } from '@/components/common/FormSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { formatPhone, getPhoneCountry, isPhoneQuery } from '@/domain/phone';
import type { Customer } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { useCustomerSearch, useStore, useWorkspace } from '@/store/hooks';
import type { RecordReader } from '@/store/records/RecordSet';

import type { DraftCustomer } from '../../draft/orderDraft';
import { listCustomerAssets } from '../../draft/partyChanges';
import { SearchResults } from '../SearchResults';

interface CustomerSearchProps {
  /** Null leaves the order with no customer. */
  onPick: (customer: Customer | null) => void;
  onCreate: (fields: Pick<DraftCustomer, 'name' | 'phone'>) => void;
}

function sortByLatestOrder(customers: readonly Customer[], records: RecordReader): Customer[] {
  return customers
    .map((customer) => {
      const [latestOrder] = records.listBy('orders', 'customerId', customer.id);
      return { customer, activeAt: (latestOrder ?? customer).createdAt };
    })
    .sort((first, second) => (first.activeAt < second.activeAt ? 1 : -1))
    .map(({ customer }) => customer);
}

function CustomerSearch({ onPick, onCreate }: CustomerSearchProps): ReactNode {
  const { t } = useTranslation('editor');
  const { records } = useStore();
  const country = getPhoneCountry(useWorkspace().currency);
  const [query, setQuery] = useState('');
  const matches = useCustomerSearch(query);
  const results = useMemo(() => sortByLatestOrder(matches, records), [matches, records]);
  const text = query.trim();

  function describeCustomer({ id, phone }: Customer): string {
    const assetLabels = listCustomerAssets(records, id).map(({ label }) => label);
    return joinDetails([phone && formatPhone(phone, country), ...assetLabels]);
  }

  return (
    <>
      <SearchField
        autoFocus
        autoCapitalize="words"
        placeholder={t('customer.search')}
        value={query}
        onChangeText={setQuery}
      />
      <SearchResults
        query={query}
        results={results}
        createLabel={t('customer.new')}
        onCreate={() =>
          onCreate(isPhoneQuery(text) ? { name: '', phone: text } : { name: text, phone: null })
        }
        renderResult={(customer) => (
          <ListRow
            key={customer.id}
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            subtitle={describeCustomer(customer)}
            chevron={false}
            onPress={() => onPick(customer)}
          />
        )}
      />
    </>
  );
}

export function CustomerSearchSheet({
  hasCustomer,
  onPick,
  onCreate,
  ...sheetProps
}: CustomerSearchProps & SheetVisibilityProps & { hasCustomer: boolean }): ReactNode {
  const { t } = useTranslation('editor');

  return (
    <Sheet
      fullHeight
      title={t('customer.label')}
      footer={
        hasCustomer && (
          <Button label={t('search.clear')} variant="outline" onPress={() => onPick(null)} />
        )
      }
      {...sheetProps}
    >
      <CustomerSearch onPick={onPick} onCreate={onCreate} />
    </Sheet>
  );
}
