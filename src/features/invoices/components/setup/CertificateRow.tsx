import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/components/common/useCurrentTime';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/locales/FormatProvider';

import { getCertificateStatus } from '../../invoiceRules';
import type { Certificate } from '../../invoiceTypes';

const STATUS_TONES = { valid: 'success', expiring: 'warning', expired: 'danger' } as const;

interface CertificateRowProps {
  certificate: Certificate;
  title: string;
  onPress?: () => void;
}

export function CertificateRow({ certificate, ...rowProps }: CertificateRowProps): ReactNode {
  const { t } = useTranslation('invoices');
  const date = useFormatters().formatDate(certificate.expiresAt);
  const status = getCertificateStatus(certificate, useCurrentTime());

  return (
    <ListRow
      icon="shield-checkmark-outline"
      tone={STATUS_TONES[status]}
      subtitle={t(`setup.certificate.${status}`, { date })}
      {...rowProps}
    />
  );
}
