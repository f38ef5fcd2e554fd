import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '@/components/ui/AddRow';
import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const MAX_RESULT_COUNT = 40;

interface SearchResultsProps<Result> {
  query: string;
  results: readonly Result[];
  renderResult: (result: Result) => ReactNode;
  createLabel: string;
  onCreate: () => void;
}

/** The list of a search sheet. The create row is first, where the keyboard cannot cover it. */
export function SearchResults<Result>({
  query,
  results,
  renderResult,
  createLabel,
  onCreate,
}: SearchResultsProps<Result>): ReactNode {
  const { t } = useTranslation('editor');
  const hiddenCount = results.length - MAX_RESULT_COUNT;
  const name = query.trim();

  return (
    <>
      <ListCard>
        <AddRow label={name ? `${createLabel}: “${name}”` : createLabel} onPress={onCreate} />
        {results.slice(0, MAX_RESULT_COUNT).map(renderResult)}
      </ListCard>
      {(hiddenCount > 0 || (results.length === 0 && name !== '')) && (
        <Text variant="secondary" color="text-muted" className="text-center">
          {hiddenCount > 0 ? t('search.more', { number: hiddenCount }) : t('search.noResults')}
        </Text>
      )}
    </>
  );
}
