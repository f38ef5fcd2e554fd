import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { Plate } from '@/components/common/Plate';
import { StatusBadge } from '@/components/common/StatusBadge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/store/hooks';

const EXAMPLE_PLATE = 'ABC1D23';
const EXAMPLE_TOTAL_CENTS = 34_000;

/** An example order, drawn in the current theme, text size and language. */
export function OrderCardPreview(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance.preview' });
  const { lineOfWork } = useWorkspace();

  return (
    <Card accessible className="gap-1.5">
      <Row className="gap-y-0">
        <Text weight="semibold" className="shrink">
          {t('customer')}
        </Text>
        <Money cents={EXAMPLE_TOTAL_CENTS} weight="bold" />
      </Row>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {lineOfWork === 'automotive' && <Plate plate={EXAMPLE_PLATE} />}
        <Text variant="secondary" className="shrink">
          {t(`asset.${lineOfWork}`)}
        </Text>
      </View>
      <Row>
        <Text variant="secondary" color="text-muted" className="shrink">
          {t(`service.${lineOfWork}`)}
        </Text>
        <View className="items-start">
          <StatusBadge status="approved" />
        </View>
      </Row>
    </Card>
  );
}
