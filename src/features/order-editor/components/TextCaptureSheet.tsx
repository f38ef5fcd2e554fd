import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/common/FormField';
import { FormSheet, type SheetVisibilityProps } from '@/components/common/FormSheet';
import { requiredTextSchema } from '@/components/common/formSchemas';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { MAX_CAPTURE_TEXT_LENGTH } from '@/features/ai-fill/capture';
import { GuestNotice } from '@/features/ai-fill/components/GuestNotice';

import { useJobExample } from '../hooks/useSpeechExamples';

const VISIBLE_LINE_COUNT = 5;

const formSchema = z.object({
  text: requiredTextSchema.max(MAX_CAPTURE_TEXT_LENGTH, {
    error: () => translate('aiFill:errors.text_too_long'),
  }),
});

interface TextCaptureSheetProps extends SheetVisibilityProps {
  /** A transcript to correct and run again. */
  initialText?: string;
  onSubmit: (text: string) => void;
}

export function TextCaptureSheet({
  initialText = '',
  onSubmit,
  ...sheetProps
}: TextCaptureSheetProps): ReactNode {
  const { t } = useTranslation('aiFill');
  const example = useJobExample();
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: initialText },
  });

  function appendText(pastedText: string): void {
    setValue('text', `${getValues('text')}\n${pastedText}`.trim(), { shouldDirty: true });
  }

  return (
    <FormSheet
      title={t(initialText ? 'text.editTitle' : 'text.title')}
      isDirty={formState.isDirty}
      {...sheetProps}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('text.label')}
        placeholder={example}
        autoFocus
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
      />
      <GuestNotice />
      <Row>
        <Button
          label={t('text.paste')}
          variant="outline"
          size="large"
          onPress={() => getStringAsync().then(appendText, showErrorToast)}
        />
        <Button
          label={t('text.submit')}
          icon="sparkles"
          size="large"
          className="grow"
          onPress={handleSubmit(({ text }) => onSubmit(text))}
        />
      </Row>
    </FormSheet>
  );
}
