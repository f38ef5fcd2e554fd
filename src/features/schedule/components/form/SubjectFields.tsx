import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PressableField } from '@/components/ui/PressableField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { joinDetails } from '@/domain/text';
import { formatOrderNumber, summarizeItems } from '@/features/orders/orderLabels';
import { OrderPicker } from '@/features/share-intake/components/OrderPicker';
import { useRecord, useRecords, useRecordsBy, useStore } from '@/store/hooks';

import { CustomerPickerField } from './CustomerPickerField';
import type { AppointmentFields } from '../../appointmentForm';

export interface FieldGroupProps {
  fields: AppointmentFields;
  onChange: (changes: Partial<AppointmentFields>) => void;
}

/** The order, the customer and the title. An order brings its own customer. */
export function SubjectFields({ fields, onChange }: FieldGroupProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { records } = useStore();
  const hasOrders = useRecords('orders').length > 0;
  const order = useRecord('orders', fields.orderId);
  const orderCustomer = useRecord('customers', order?.customerId);
  const items = useRecordsBy('orderItems', 'orderId', order?.id);
  const [isPickingOrder, setIsPickingOrder] = useState(false);

  function pickOrder(orderId: string | null): void {
    setIsPickingOrder(false);
    onChange({
      orderId,
      customerId: records.get('orders', orderId)?.customerId ?? fields.customerId,
    });
  }

  return (
    <Card className="gap-4">
      {hasOrders && (
        <PressableField
          label={t('form.order')}
          icon="document-text-outline"
          value={joinDetails([order && formatOrderNumber(order), orderCustomer?.name])}
          placeholder={t('form.chooseOrder')}
          hint={orderCustomer?.address}
          onPress={() => setIsPickingOrder(true)}
        />
      )}
      {!orderCustomer && (
        <CustomerPickerField
          customerId={fields.customerId}
          onChange={(customerId) => onChange({ customerId })}
        />
      )}
      <TextField
        label={t('form.title')}
        placeholder={items.length > 0 ? summarizeItems(items) : t('form.titlePlaceholder')}
        maxLength={MAX_LENGTHS.title}
        value={fields.title}
        onChangeText={(title) => onChange({ title })}
      />
      <Sheet
        fullHeight
        visible={isPickingOrder}
        title={t('form.order')}
        onClose={() => setIsPickingOrder(false)}
      >
        <Button variant="outline" label={t('form.noOrder')} onPress={() => pickOrder(null)} />
        <OrderPicker onPick={pickOrder} />
      </Sheet>
    </Card>
  );
}
