import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';

import { confirmAction } from '@/components/ui/ConfirmDialog';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('actions.discard'),
    cancelLabel: t('discard.keepEditing'),
    destructive: true,
  });
}

/** Asks before the user leaves the screen, by button, gesture or Android's back button. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
