import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Illustration } from '@/components/common/Illustration';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { OwnerRequired } from '@/features/account/components/OwnerRequired';
import { SignInRequired } from '@/features/account/components/SignInRequired';
import { useIsOwner } from '@/store/hooks';
import { useIsSignedIn } from '@/sync/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { useWorkspaceExport } from '../hooks/useWorkspaceExport';

const BYTES_PER_MEGABYTE = 1_000_000;

interface ExportProgressProps {
  downloadedBytes: number;
  onCancel: () => void;
}

function ExportProgress({ downloadedBytes, onCancel }: ExportProgressProps): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { colors } = useTheme();
  const megabytes = Math.floor(downloadedBytes / BYTES_PER_MEGABYTE);
  // A locked phone may suspend the download.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Row className="min-h-14">
      <View className="shrink flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={colors['primary-text']} />
        <Text weight="medium" className="shrink">
          {megabytes > 0 ? t('export.downloaded', { megabytes }) : t('export.preparing')}
        </Text>
      </View>
      <Button label={t('common:actions.cancel')} variant="outline" onPress={onCancel} />
    </Row>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation(['reports', 'settings', 'common']);
  const { isLargeText } = useTheme();
  const isSignedIn = useIsSignedIn();
  const isOwner = useIsOwner();
  const [includesFiles, setIncludesFiles] = useState(true);
  const { isRunning, downloadedBytes, error, startExport, cancelExport } =
    useWorkspaceExport(includesFiles);
  const header = <StackHeader title={t('settings:rows.Export')} />;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    if (error) scrollRef.current?.scrollTo({ y: 0 });
  }, [error]);

  if (!isSignedIn || !isOwner) {
    return (
      <ScrollScreen header={header}>
        <SignInRequired icon="download-outline" message={t('export.signIn')}>
          <OwnerRequired />
        </SignInRequired>
      </ScrollScreen>
    );
  }

  const footer = isRunning ? (
    <ExportProgress downloadedBytes={downloadedBytes} onCancel={cancelExport} />
  ) : (
    <Button
      label={t(error ? 'common:actions.retry' : 'export.submit')}
      icon={error ? 'refresh' : 'download-outline'}
      size="large"
      onPress={startExport}
    />
  );
  return (
    <ScrollScreen ref={scrollRef} header={header} footer={footer}>
      {error ? (
        <ErrorBanner error={error} />
      ) : (
        <View className="items-center gap-2 px-4 py-2">
          {!isLargeText && <Illustration icon="archive-outline" />}
          <Text color="text-muted" className="text-center">
            {t('export.message')}
          </Text>
        </View>
      )}
      <ListCard>
        <ListRow
          icon="grid-outline"
          title={t('export.workbook.title')}
          subtitle={t('export.workbook.message')}
        />
        <ListRow
          icon="code-slash"
          title={t('export.records.title')}
          subtitle={t('export.records.message')}
        />
        <SwitchRow
          icon="images-outline"
          title={t('export.files.title')}
          subtitle={t('export.files.message')}
          value={includesFiles}
          onChange={setIncludesFiles}
        />
      </ListCard>
    </ScrollScreen>
  );
}
