import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import type { Stage } from '@/domain/records';
import { useOpenOrders } from '@/store/hooks';

interface StageRowProps {
  stage: Stage;
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
  onMove: (offset: number) => void;
}

export function StageRow({ stage, isFirst, isLast, onEdit, onMove }: StageRowProps): ReactNode {
  const { t } = useTranslation('stages');
  const count = useOpenOrders().filter((order) => order.stageId === stage.id).length;

  return (
    <Row className="gap-0">
      <View className="shrink grow">
        <ListRow
          title={stage.name}
          subtitle={count > 0 ? t('orderCount', { count }) : t('noOrders')}
          chevron={false}
          onPress={onEdit}
        />
      </View>
      <View className="flex-row px-1">
        <IconButton
          icon="arrow-up"
          label={t('moveUp', { name: stage.name })}
          disabled={isFirst}
          className={isFirst ? 'opacity-20' : undefined}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('moveDown', { name: stage.name })}
          disabled={isLast}
          className={isLast ? 'opacity-20' : undefined}
          onPress={() => onMove(1)}
        />
      </View>
    </Row>
  );
}
