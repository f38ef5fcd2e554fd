import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsOwner, useWorkspace } from '@/store/hooks';

/** The business name is optional at onboarding, but a document without it has no issuer. */
export function MissingNameBanner(): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const { name } = useWorkspace();
  const isOwner = useIsOwner();
  if (name || !isOwner) return null;

  return (
    <Banner
      tone="info"
      icon="storefront-outline"
      className="mx-4 mb-2"
      title={t('missingName.title')}
      actions={[
        { label: t('missingName.action'), onPress: () => navigation.navigate('BusinessProfile') },
      ]}
    />
  );
}
