import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

export function HiddenRowCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('imports');
  if (count === 0) return null;
  return (
    <Text variant="secondary" color="text-muted" className="text-center">
      {t('moreRows', { count })}
    </Text>
  );
}
