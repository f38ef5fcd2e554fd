import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/locales/FormatProvider';
import { useTheme } from '@/theme/ThemeProvider';

import { useRevokeApiKey, type ApiKey } from '../hooks/useApiKeys';

export function ApiKeyRow({ apiKey }: { apiKey: ApiKey }): ReactNode {
  const { t } = useTranslation('integrations');
  const { formatDate } = useFormatters();
  const { isLargeText } = useTheme();
  const { mutate, isPending } = useRevokeApiKey();
  const { id, label, access, suffix, lastUsedAt } = apiKey;
  const revokeLabel = t('keys.revoke.label', { label });

  async function revokeKey(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('keys.revoke.title', { label }),
      message: t('keys.revoke.message'),
      confirmLabel: t('keys.revoke.action'),
      destructive: true,
    });
    if (isConfirmed) mutate(id);
  }

  return (
    <Row className="py-3 pl-4 pr-2">
      <View className="shrink gap-1">
        <Text weight="semibold">{label}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge
            tone={access === 'read_write' ? 'warning' : 'info'}
            label={t(`access.${access}.name`)}
          />
          <Text variant="secondary" color="text-muted">{`••••${suffix}`}</Text>
        </View>
        <Text variant="secondary" color="text-muted">
          {lastUsedAt
            ? t('keys.lastUsed', { time: formatDate(lastUsedAt, 'Pp') })
            : t('keys.neverUsed')}
        </Text>
      </View>
      {isLargeText ? (
        <Button
          label={t('keys.revoke.action')}
          aria-label={revokeLabel}
          variant="dangerOutline"
          size="small"
          className="mr-2"
          disabled={isPending}
          onPress={revokeKey}
        />
      ) : (
        <IconButton
          icon="trash-outline"
          label={revokeLabel}
          disabled={isPending}
          onPress={revokeKey}
        />
      )}
    </Row>
  );
}
