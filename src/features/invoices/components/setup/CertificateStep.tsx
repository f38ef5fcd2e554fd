import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormFile } from '@/adapters/fileStorage';
import { ApiError } from '@/api/ApiError';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Banner } from '@/components/ui/Banner';
import { Card, ListCard } from '@/components/ui/Card';
import { PressableField } from '@/components/ui/PressableField';
import { TextField } from '@/components/ui/TextField';
import { translateError } from '@/locales/translateError';

import { CertificateRow } from './CertificateRow';
import { StepFrame } from './StepFrame';
import { useUploadCertificate } from '../../hooks/useInvoiceSetup';
import type { Certificate } from '../../invoiceTypes';

interface CertificateStepProps {
  certificate: Certificate | null;
  isGuided: boolean;
  onDone: (certificate: Certificate) => void;
}

export function CertificateStep({
  certificate,
  isGuided,
  onDone,
}: CertificateStepProps): ReactNode {
  const { t } = useTranslation('invoices');
  const { mutate: uploadCertificate, isPending } = useUploadCertificate();
  const [file, setFile] = useState<FormFile | null>(null);
  const [password, setPassword] = useState('');
  const [errors, setErrors] = useState<{ file?: string; password?: string }>({});

  async function pickFile(): Promise<void> {
    // Mail apps and messengers save a .pfx under various types, so the picker has no filter.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return;
    setFile({ uri: asset.uri, name: asset.name, mime: 'application/x-pkcs12' });
    setErrors({});
  }

  function showUploadError(error: Error): void {
    const code = error instanceof ApiError ? error.code : '';
    if (code === 'certificate_unreadable') setErrors({ password: translateError(error) });
    else if (code.startsWith('certificate_')) setErrors({ file: translateError(error) });
    else showErrorToast(error);
  }

  function submitCertificate(): void {
    if (!file) {
      return certificate ? onDone(certificate) : setErrors({ file: t('validation.certificate') });
    }
    setErrors({});
    uploadCertificate(
      { file, password },
      {
        onSuccess: (setup) => setup.certificate && onDone(setup.certificate),
        onError: showUploadError,
      },
    );
  }

  return (
    <StepFrame
      step="certificate"
      isGuided={isGuided}
      isSaving={isPending}
      onSubmit={submitCertificate}
    >
      {certificate && (
        <ListCard>
          <CertificateRow certificate={certificate} title={certificate.holderName} />
        </ListCard>
      )}
      <Card className="gap-4">
        <PressableField
          label={t(certificate ? 'setup.certificate.newFile' : 'setup.certificate.file')}
          placeholder={t('setup.certificate.choose')}
          value={file?.name ?? ''}
          error={errors.file}
          icon="document-attach-outline"
          onPress={() => pickFile().catch(showErrorToast)}
        />
        {file && (
          <TextField
            secureTextEntry
            label={t('setup.certificate.password')}
            hint={t('setup.certificate.privacy')}
            error={errors.password}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={submitCertificate}
          />
        )}
      </Card>
      {!certificate && !file && (
        <Banner
          tone="info"
          icon="help-circle-outline"
          title={t('setup.certificate.helpTitle')}
          message={t('setup.certificate.helpMessage')}
        />
      )}
    </StepFrame>
  );
}
