import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useSyncStatus } from '@/sync/hooks';
import { PinnedTextScale } from '@/theme/ThemeProvider';
import { type Tone, TONES } from '@/theme/tokens';

import { CONDITION_STYLES, useSyncCondition } from '../hooks/useSyncCondition';

/** Fewer changes are sent in a moment, and a banner would only make Home jump. */
const MIN_ANNOUNCED_CHANGE_COUNT = 10;

interface Notice {
  icon: IconName;
  tone: Tone;
  text: string;
}

function useNotice(): Notice | null {
  const { t } = useTranslation('sync');
  const condition = useSyncCondition();
  const status = useSyncStatus();
  const unsentCount = status.unsentCount + status.unsentFileCount;
  const rejectedCount = status.rejectedCount + status.rejectedFileCount;
  const style = CONDITION_STYLES[condition];

  if (
    condition === 'session_expired' ||
    condition === 'member_removed' ||
    condition === 'storage_full'
  ) {
    return { ...style, text: t(`condition.${condition}.title`) };
  }
  if (rejectedCount > 0) {
    const text = t('banner.rejected', { count: rejectedCount });
    return { icon: 'alert-circle-outline', tone: 'danger', text };
  }
  if (status.unreadableCount > 0) {
    const text = t('unreadable.title', { count: status.unreadableCount });
    return { icon: 'warning-outline', tone: 'warning', text };
  }
  if (condition === 'offline' || condition === 'failed') {
    const parts = [t(`condition.${condition}.title`)];
    if (unsentCount > 0) parts.push(t('banner.unsent', { count: unsentCount }));
    return { ...style, text: parts.join(' · ') };
  }
  if (status.unsentCount < MIN_ANNOUNCED_CHANGE_COUNT) return null;
  return { ...style, text: t('banner.sending', { count: unsentCount }) };
}

/** One line about whatever keeps this phone's data from the server. Nothing when all is well. */
export function SyncBanner({ className }: { className?: string }): ReactNode {
  const navigation = useAppNavigation();
  const notice = useNotice();
  if (!notice) return null;

  const color = TONES[notice.tone].text;
  return (
    <Touchable
      aria-live="polite"
      className={className}
      onPress={() => navigation.navigate('SyncStatus')}
    >
      <TintedView
        tone={notice.tone}
        className="min-h-12 flex-row items-center gap-2.5 rounded-xl px-3.5 py-2"
      >
        <Icon name={notice.icon} size={18} color={color} />
        <PinnedTextScale>
          <Text variant="secondary" weight="semibold" color={color} className="flex-1">
            {notice.text}
          </Text>
        </PinnedTextScale>
        <Icon name="chevron-forward" size={16} color={color} />
      </TintedView>
    </Touchable>
  );
}
