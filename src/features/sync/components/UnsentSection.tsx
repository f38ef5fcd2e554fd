import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDerivedValue, useStoreSelector } from '@/store/hooks';
import { listUnsentAttachments } from '@/sync/MediaUploader';

import { FileRow } from './FileRow';
import { MutationRow } from './MutationRow';

const MAX_ROWS_PER_KIND = 20;

export function UnsentSection(): ReactNode {
  const { t } = useTranslation('sync');
  const entries = useStoreSelector((_, state) => state.outbox).filter((entry) => !entry.rejection);
  const attachments = useDerivedValue(listUnsentAttachments);
  const rows = [
    ...entries
      .slice(0, MAX_ROWS_PER_KIND)
      .map(({ mutation }) => <MutationRow key={mutation.mutationId} mutation={mutation} />),
    ...attachments
      .slice(0, MAX_ROWS_PER_KIND)
      .map((attachment) => <FileRow key={attachment.id} attachment={attachment} />),
  ];
  const hiddenCount = entries.length + attachments.length - rows.length;
  if (rows.length === 0) return null;

  return (
    <Section title={t('unsent.title')}>
      <ListCard>{rows}</ListCard>
      {hiddenCount > 0 && (
        <Text variant="secondary" color="text-muted" className="text-center">
          {t('unsent.more', { count: hiddenCount })}
        </Text>
      )}
    </Section>
  );
}
