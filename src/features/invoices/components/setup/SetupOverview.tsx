import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/components/common/useCurrentTime';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatTaxId } from '@/domain/taxId';

import { CertificateRow } from './CertificateRow';
import { formatMunicipality, getCertificateStatus, isSameCompany } from '../../invoiceRules';
import type { Certificate, Issuer } from '../../invoiceTypes';
import { findServicePreset, formatServiceCode } from '../../servicePresets';
import type { SetupStep } from '../../setupSteps';
import { InvoiceFrame } from '../InvoiceFrame';

const STATUS_APPEARANCES = {
  valid: { tone: 'success', icon: 'checkmark-circle' },
  expiring: { tone: 'warning', icon: 'time' },
  expired: { tone: 'danger', icon: 'alert-circle' },
  mismatch: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface SetupOverviewProps {
  issuer: Issuer;
  certificate: Certificate;
  onEdit: (step: SetupStep) => void;
}

export function SetupOverview({ issuer, certificate, onEdit }: SetupOverviewProps): ReactNode {
  const { t } = useTranslation(['invoices', 'common']);
  const navigation = useNavigation();
  const certificateStatus = getCertificateStatus(certificate, useCurrentTime());
  const status = isSameCompany(issuer.taxId, certificate.taxId) ? certificateStatus : 'mismatch';

  return (
    <InvoiceFrame
      footer={
        certificateStatus === 'valid' ? (
          <Button
            label={t('common:actions.done')}
            size="large"
            onPress={() => navigation.goBack()}
          />
        ) : (
          <Button
            label={t('setup.certificate.renew')}
            size="large"
            onPress={() => onEdit('certificate')}
          />
        )
      }
    >
      <Banner
        {...STATUS_APPEARANCES[status]}
        title={t(`setup.status.${status}.title`)}
        message={t(`setup.status.${status}.message`)}
      />
      <Section title={certificate.holderName}>
        <ListCard>
          <CertificateRow
            certificate={certificate}
            title={t('setup.certificate.title')}
            onPress={() => onEdit('certificate')}
          />
          <ListRow
            icon="storefront-outline"
            title={formatTaxId(issuer.taxId)}
            subtitle={`${t(`taxRegimes.${issuer.taxRegime}`)} · ${formatMunicipality(issuer.municipality)}`}
            onPress={() => onEdit('company')}
          />
          <ListRow
            icon="construct-outline"
            title={t(`services.${findServicePreset(issuer) ?? 'custom'}`)}
            subtitle={t('setup.service.code', { code: formatServiceCode(issuer.serviceCode) })}
            onPress={() => onEdit('service')}
          />
          <ListRow
            icon={issuer.environment === 'test' ? 'flask-outline' : 'ribbon-outline'}
            tone={issuer.environment === 'test' ? 'warning' : 'neutral'}
            title={t(`environments.${issuer.environment}.label`)}
            subtitle={t(`environments.${issuer.environment}.description`)}
            onPress={() => onEdit('environment')}
          />
        </ListCard>
      </Section>
    </InvoiceFrame>
  );
}
