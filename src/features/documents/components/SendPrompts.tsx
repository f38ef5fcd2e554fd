import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

import { PhoneSheet } from './PhoneSheet';
import { guestPrompt, missingPricePrompt } from '../prompts';

function MissingPriceSheet(): ReactNode {
  const { t } = useTranslation('documents');
  const { visible, question } = missingPricePrompt.usePromptState();
  const { submitAnswer } = missingPricePrompt;
  const itemNames = question?.itemNames ?? [];

  return (
    <Sheet
      visible={visible}
      title={t('missingPrice.title', { count: itemNames.length })}
      onClose={() => submitAnswer(null)}
    >
      <Banner
        tone="warning"
        icon="alert-circle"
        title={itemNames.join(', ')}
        message={t('missingPrice.message')}
      />
      <View className="gap-2">
        <Button
          size="large"
          label={t('missingPrice.edit', { count: itemNames.length })}
          onPress={() => submitAnswer('edit')}
        />
        <Button
          variant="outline"
          label={t('missingPrice.continue')}
          onPress={() => submitAnswer('continue')}
        />
      </View>
    </Sheet>
  );
}

function GuestSheet(): ReactNode {
  const { t } = useTranslation('documents');
  const { visible } = guestPrompt.usePromptState();
  const { submitAnswer } = guestPrompt;

  return (
    <Sheet visible={visible} title={t('guest.title')} onClose={() => submitAnswer(null)}>
      <ListCard>
        <ListRow
          icon="link-outline"
          tone="primary"
          title={t('guest.link')}
          subtitle={t('guest.linkHint')}
          onPress={() => submitAnswer('link')}
        />
        <ListRow
          icon="document-text-outline"
          title={t('pdf.send')}
          subtitle={t('guest.pdfHint')}
          onPress={() => submitAnswer('pdf')}
        />
      </ListCard>
    </Sheet>
  );
}

/** Renders the questions of `prompts.ts`. Mounted once, at the root. */
export function SendPrompts(): ReactNode {
  return (
    <>
      <MissingPriceSheet />
      <GuestSheet />
      <PhoneSheet />
    </>
  );
}
