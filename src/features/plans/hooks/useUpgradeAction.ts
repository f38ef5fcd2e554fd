import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@/domain/records';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsOwner } from '@/store/hooks';

/** Returns the props of a button that opens the plan screen with `plan` selected. */
export function useUpgradeAction(plan?: Plan): { label: string; onPress: () => void } {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const { dismissAll } = useBottomSheetModal();
  const isOwner = useIsOwner();

  return {
    label: t(isOwner ? 'upgrade' : 'seePlans'),
    onPress() {
      // The button may be in a sheet, which would cover the plan screen.
      dismissAll();
      navigation.navigate('Plans', { plan });
    },
  };
}
