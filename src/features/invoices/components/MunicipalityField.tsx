import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { PressableField } from '@/components/ui/PressableField';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/store/hooks';
import { useApiClient } from '@/sync/hooks';

import { formatMunicipality } from '../invoiceRules';
import type { Municipality } from '../invoiceTypes';

interface MunicipalityFieldProps {
  value: Municipality | null;
  error?: string;
  onChange: (municipality: Municipality) => void;
}

export function MunicipalityField({ value, error, onChange }: MunicipalityFieldProps): ReactNode {
  const { t } = useTranslation('invoices');
  const [isOpen, setIsOpen] = useState(false);

  function selectMunicipality(municipality: Municipality): void {
    onChange(municipality);
    setIsOpen(false);
  }

  return (
    <>
      <PressableField
        label={t('municipality.label')}
        placeholder={t('municipality.placeholder')}
        value={value ? formatMunicipality(value) : ''}
        error={error}
        icon="search"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        fullHeight
        visible={isOpen}
        title={t('municipality.label')}
        onClose={() => setIsOpen(false)}
      >
        <MunicipalitySearch onChange={selectMunicipality} />
      </Sheet>
    </>
  );
}

function MunicipalitySearch({ onChange }: Pick<MunicipalityFieldProps, 'onChange'>): ReactNode {
  const { t } = useTranslation('invoices');
  const client = useApiClient();
  const [query, setQuery] = useState(useWorkspace().city);
  const {
    data: matches = [],
    error,
    isPending,
    isSuccess,
    refetch,
  } = useQuery({
    queryKey: ['municipalities', query],
    queryFn: async ({ signal }) =>
      (await client.get<Municipality[]>('/municipalities', { params: { query }, signal })).data,
    placeholderData: keepPreviousData,
  });

  return (
    <>
      <SearchField
        autoFocus
        selectTextOnFocus
        placeholder={t('municipality.search')}
        maxLength={100}
        value={query}
        onChangeText={setQuery}
      />
      {error && <ErrorBanner error={error} onRetry={refetch} />}
      {isPending && <SkeletonList rowCount={2} />}
      {matches.length > 0 && (
        <ListCard>
          {matches.map((match) => (
            <ListRow
              key={match.code}
              title={formatMunicipality(match)}
              chevron={false}
              onPress={() => onChange(match)}
            />
          ))}
        </ListCard>
      )}
      {isSuccess && matches.length === 0 && (
        <Text color="text-muted" className="px-4 py-6 text-center">
          {t('municipality.hint')}
        </Text>
      )}
    </>
  );
}
