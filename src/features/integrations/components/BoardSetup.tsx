import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/adapters';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonGrid } from '@/components/ui/ButtonGrid';
import { ListCard } from '@/components/ui/Card';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';

import { BoardIllustration } from './BoardIllustration';
import { SetupStep } from './SetupStep';
import { buildBoardLink, formatBoardCode, formatTypedAddress } from '../connectionTexts';
import { useBoardCodeChange, type BoardCode } from '../hooks/useBoardCode';

/** A button that asks first, since either change disconnects every TV. */
function useCodeAction(action: 'replace' | 'turnOff'): ButtonProps {
  const { t } = useTranslation('integrations');
  const { mutate, isPending } = useBoardCodeChange(action === 'replace' ? 'post' : 'delete');
  const label = t(`board.${action}.action`);

  async function confirmChange(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`board.${action}.title`),
      message: t(`board.${action}.message`),
      confirmLabel: label,
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { label, loading: isPending, onPress: confirmChange };
}

export function BoardSetup({ url, code, isConnected }: BoardCode & { code: string }): ReactNode {
  const { t } = useTranslation('integrations');
  const { externalApps } = useAdapters();
  const replaceAction = useCodeAction('replace');
  const turnOffAction = useCodeAction('turnOff');

  return (
    <>
      <View aria-live="polite" className="items-center gap-3 py-2">
        <BoardIllustration />
        {isConnected ? (
          <Badge tone="success" icon="checkmark-circle" label={t('board.connected')} />
        ) : (
          <Badge icon="time-outline" label={t('board.notConnected')} />
        )}
      </View>
      <ListCard>
        <SetupStep number={1} instruction={t('board.openAddress')}>
          <View className="rounded-xl bg-background px-2 py-3">
            <Text selectable variant="heading" className="text-center">
              {formatTypedAddress(url)}
            </Text>
          </View>
        </SetupStep>
        <SetupStep number={2} instruction={t('board.typeCode')}>
          <View className="rounded-xl bg-background px-2 py-3">
            <Text selectable variant="title" className="text-center" style={{ letterSpacing: 1.5 }}>
              {formatBoardCode(code)}
            </Text>
          </View>
        </SetupStep>
      </ListCard>
      <Button
        label={t('board.shareLink')}
        icon="share-outline"
        onPress={() => externalApps.shareText(buildBoardLink(url, code)).catch(showErrorToast)}
      />
      <ButtonGrid actions={[replaceAction, { ...turnOffAction, variant: 'dangerOutline' }]} />
      <Text variant="secondary" color="text-muted" className="px-2 text-center">
        {t('board.privacy')}
      </Text>
    </>
  );
}
