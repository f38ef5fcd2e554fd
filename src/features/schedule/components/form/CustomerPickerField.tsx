import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { PressableField } from '@/components/ui/PressableField';
import { useSheetState } from '@/components/ui/useSheetState';
import { CustomerFormSheet } from '@/features/order-editor/components/parties/CustomerFormSheet';
import { CustomerSearchSheet } from '@/features/order-editor/components/parties/CustomerSearchSheet';
import type { DraftCustomer } from '@/features/order-editor/draft/orderDraft';
import { useDispatch, useGenerateId, useRecord } from '@/store/hooks';

interface CustomerPickerFieldProps {
  customerId: string | null;
  error?: string;
  onChange: (customerId: string | null) => void;
}

/** Chooses a customer with the order editor's search, or saves a new one. */
export function CustomerPickerField({
  customerId,
  error,
  onChange,
}: CustomerPickerFieldProps): ReactNode {
  const { t } = useTranslation('schedule');
  const dispatch = useDispatch();
  const generateId = useGenerateId();
  const customer = useRecord('customers', customerId);
  const [isSearching, setIsSearching] = useState(false);
  const formSheet = useSheetState<DraftCustomer>();

  async function createCustomer(patch: DraftCustomer): Promise<void> {
    await dispatch({ type: 'saveCustomer', patch });
    formSheet.close();
    onChange(patch.id);
  }

  return (
    <>
      <PressableField
        label={t('form.customer')}
        icon="person-outline"
        value={customer?.name ?? ''}
        placeholder={t('form.chooseCustomer')}
        hint={customer?.address}
        error={error}
        onPress={() => setIsSearching(true)}
      />
      <CustomerSearchSheet
        visible={isSearching}
        hasCustomer={customer !== undefined}
        onClose={() => setIsSearching(false)}
        onPick={(picked) => {
          setIsSearching(false);
          onChange(picked?.id ?? null);
        }}
        onCreate={(fields) => {
          setIsSearching(false);
          formSheet.open({ id: generateId(), ...fields });
        }}
      />
      {formSheet.value && (
        <CustomerFormSheet
          key={formSheet.key}
          visible={formSheet.visible}
          customer={formSheet.value}
          onClose={formSheet.close}
          onSubmit={(patch) => createCustomer(patch).catch(showErrorToast)}
          onSearch={() => {
            formSheet.close();
            setIsSearching(true);
          }}
        />
      )}
    </>
  );
}
