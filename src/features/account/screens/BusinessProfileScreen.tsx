import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { pickChangedFields } from '@/domain/patches';
import { useDispatch, useIsOwner, useWorkspace } from '@/store/hooks';

import { createProfileSchema, formatProfile, type Profile } from '../businessProfileForm';
import { OwnerRequired } from '../components/OwnerRequired';
import { ContactSection, IdentitySection, QuoteSection } from '../components/ProfileSections';
import { RegionSection } from '../components/RegionSection';

export function BusinessProfileScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useDispatch();
  const isOwner = useIsOwner();
  const [original] = useState(useWorkspace());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createProfileSchema(original.currency)),
    defaultValues: formatProfile(original),
  });

  const { mutate, isPending, isSuccess } = useMutation({
    async mutationFn(profile: Profile) {
      const patch = pickChangedFields(original, profile);
      if (Object.keys(patch).length > 0) await dispatch({ type: 'updateWorkspace', patch });
      showToast({ message: t('common:states.saved') });
    },
    onError: showErrorToast,
  });

  useFormExit({ isDirty: formState.isDirty, isSaved: isSuccess });

  const header = <StackHeader title={t('profile.title')} />;
  if (!isOwner) {
    return (
      <ScrollScreen header={header}>
        <OwnerRequired />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={t('common:actions.save')}
          size="large"
          loading={isPending}
          onPress={handleSubmit((profile) => mutate(profile))}
        />
      }
    >
      <IdentitySection control={control} />
      <ContactSection control={control} />
      <QuoteSection control={control} />
      <RegionSection control={control} />
    </ScrollScreen>
  );
}
