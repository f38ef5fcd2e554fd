import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Plate } from '@/components/common/Plate';
import { LINE_OF_WORK_ICONS } from '@/components/common/lineOfWorkIcons';
import { ListRow } from '@/components/ui/ListRow';
import type { Asset } from '@/domain/records';
import { useWorkspace } from '@/store/hooks';

export function AssetRow({ asset, onPress }: { asset: Asset; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { lineOfWork } = useWorkspace();

  return (
    <ListRow
      icon={LINE_OF_WORK_ICONS[lineOfWork]}
      title={asset.label || t(`asset.${lineOfWork}`)}
      subtitle={asset.serial ?? undefined}
      trailing={asset.plate ? <Plate plate={asset.plate} /> : null}
      onPress={onPress}
    />
  );
}
