import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { joinDetails } from '@/domain/text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStore } from '@/store/hooks';
import { useLocalValue } from '@/store/useLocalValue';

import { selectDraft } from '../draft/draftHistory';
import { DRAFTS_SLOT } from '../draftStorage';
import { listNewOrderDrafts } from '../openEditor';

/** Leads back to a new order that was still unsaved when the app closed. */
export function UnsavedDraftBanner(): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();
  const store = useStore();
  const isFocused = useIsFocused();
  const [states] = useLocalValue(DRAFTS_SLOT);
  const [state] = isFocused && states ? listNewOrderDrafts(store, states) : [];
  if (!state) return null;
  const { customer, asset, items } = selectDraft(state.history);

  return (
    <Banner
      tone="info"
      icon="time"
      title={t('unfinished.newOrder')}
      message={joinDetails([customer?.name, asset?.label, items[0]?.name])}
      actions={[
        { label: t('common:actions.continue'), onPress: () => navigation.navigate('OrderEditor') },
      ]}
    />
  );
}
