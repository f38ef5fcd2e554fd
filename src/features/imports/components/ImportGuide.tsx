import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

import type { ImportKind } from '../importApi';

const EXAMPLE_ROWS = ['header', 'first', 'second'] as const;

function ExampleTable({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <View aria-hidden className="overflow-hidden rounded-xl border border-border">
      {EXAMPLE_ROWS.map((row) => (
        <View
          key={row}
          className={twMerge(
            'flex-row',
            row === 'header' ? 'bg-success-fill' : 'border-t border-border',
          )}
        >
          {t(`guide.${kind}.${row}`)
            .split(';')
            .map((cell, index) => (
              <View
                key={cell}
                className={twMerge('flex-1 px-3 py-2', index > 0 && 'border-l border-border')}
              >
                <Text
                  variant="caption"
                  weight={row === 'header' ? 'semibold' : 'regular'}
                  color={row === 'header' ? 'success' : 'text'}
                  maxScale={1}
                >
                  {cell}
                </Text>
              </View>
            ))}
        </View>
      ))}
    </View>
  );
}

/** What a file should look like, before one is chosen. */
export function ImportGuide({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <>
      <Card className="gap-3">
        <Text role="heading" variant="heading">
          {t(`guide.${kind}.title`)}
        </Text>
        <ExampleTable kind={kind} />
        <Text variant="secondary" color="text-muted">
          {t(`guide.${kind}.columns`)}
        </Text>
      </Card>
      <ListCard>
        <ListRow icon="document-outline" title={t('guide.formats')} subtitle={t('guide.limits')} />
        <ListRow
          icon="eye-outline"
          title={t('guide.preview')}
          subtitle={t('guide.previewDetail')}
        />
        <ListRow
          icon="copy-outline"
          title={t('guide.noDuplicates')}
          subtitle={t(`guide.${kind}.existing`)}
        />
      </ListCard>
    </>
  );
}
