import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSheetState } from '@/components/ui/useSheetState';
import { useShareReport } from '@/features/reports/hooks/useShareReport';
import { usePermission, useStore } from '@/store/hooks';
import { SHADOWS } from '@/theme/tokens';

import { BulkChangeSheet, type BulkRequest } from './BulkChangeSheet';
import type { OrderSelection } from '../../hooks/useOrderSelection';

const MAX_TEXT_SCALE = 1.15;
const FIELD_ACTIONS = [
  { field: 'status', icon: 'swap-horizontal' },
  { field: 'stageId', icon: 'flag-outline' },
  { field: 'assigneeId', icon: 'person-outline' },
] as const;

interface BarButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function BarButton({ icon, label, ...props }: BarButtonProps): ReactNode {
  return (
    <Touchable className="min-h-16 grow items-center justify-center gap-1 px-1" {...props}>
      <Icon name={icon} size={22} color="on-inverse" />
      <Text variant="caption" weight="semibold" color="on-inverse" maxScale={MAX_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

function ExportButton({ orderIds }: { orderIds: string[] }): ReactNode {
  const { t } = useTranslation('reports');
  const { mutate, isPending } = useShareReport();
  if (!usePermission('finance')) return null;

  return (
    <BarButton
      icon={isPending ? 'hourglass-outline' : 'share-outline'}
      label={t('selection.action')}
      disabled={orderIds.length === 0 || isPending}
      onPress={() => mutate({ type: 'orders', orderIds, name: t('selection.fileName') })}
    />
  );
}

/** The floating actions of selection mode. Their results stay open after the selection ends. */
export function BulkActionBar({ selection }: { selection: OrderSelection }): ReactNode {
  const { t } = useTranslation('home');
  const { records } = useStore();
  const sheet = useSheetState<BulkRequest>();
  const orders = [...(selection.selectedIds ?? [])].flatMap(
    (id) => records.get('orders', id) ?? [],
  );

  return (
    <>
      {selection.selectedIds && (
        <View
          className="absolute bottom-4 left-4 right-4 flex-row rounded-2xl bg-inverse px-1"
          style={{ boxShadow: SHADOWS.floating }}
        >
          {FIELD_ACTIONS.map(({ field, icon }) => (
            <BarButton
              key={field}
              icon={icon}
              label={t(`bulk.fields.${field}`)}
              disabled={orders.length === 0}
              onPress={() => sheet.open({ field, orders })}
            />
          ))}
          <ExportButton orderIds={orders.map(({ id }) => id)} />
        </View>
      )}
      {sheet.value && (
        <BulkChangeSheet
          key={sheet.key}
          {...sheet.value}
          visible={sheet.visible}
          onApplied={selection.endSelection}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
