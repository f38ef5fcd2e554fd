import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SignInRequired } from '@/features/account/components/SignInRequired';
import { useIsSignedIn } from '@/sync/hooks';

import { ImportForm } from '../components/ImportForm';
import type { ImportKind } from '../importApi';

export function ImportScreen({
  route,
}: StaticScreenProps<{ kind?: ImportKind } | undefined>): ReactNode {
  const { t } = useTranslation('imports');
  if (useIsSignedIn()) return <ImportForm initialKind={route.params?.kind ?? 'customers'} />;

  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <SignInRequired icon="cloud-upload-outline" message={t('signInRequired')} />
    </ScrollScreen>
  );
}
