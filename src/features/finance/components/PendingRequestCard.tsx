import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { ButtonGrid } from '@/components/ui/ButtonGrid';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { PaymentRequest } from '@/domain/records';
import { useSendLink } from '@/features/documents/hooks/useSendLink';

import { usePaymentRequestCommands } from '../hooks/usePaymentRequestCommands';

export function PendingRequestCard({ request }: { request: PaymentRequest }): ReactNode {
  const { t } = useTranslation('finance');
  const { sendLink, isSending } = useSendLink();
  const { confirmRequest, cancelRequest } = usePaymentRequestCommands(request);

  return (
    <Card className="p-0">
      <ListRow
        icon="hourglass-outline"
        tone="info"
        title={t('request.pending')}
        subtitle={t(request.reportedPaidAt ? 'request.reported.status' : 'request.waiting')}
        trailing={<Money cents={request.amountCents} variant="secondary" />}
      />
      <View className="px-4 pb-4">
        <ButtonGrid
          actions={[
            {
              label: t('request.confirm.action'),
              icon: 'checkmark',
              variant: 'inverse',
              className: 'min-h-12 w-full',
              onPress: confirmRequest,
            },
            {
              label: t('request.resend'),
              loading: isSending,
              onPress: () => sendLink(request.orderId),
            },
            { label: t('request.cancel.action'), variant: 'dangerOutline', onPress: cancelRequest },
          ]}
        />
      </View>
    </Card>
  );
}
