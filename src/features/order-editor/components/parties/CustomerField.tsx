import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSheetState } from '@/components/ui/useSheetState';
import { formatPhone, getPhoneCountry } from '@/domain/phone';
import { AiHighlight } from '@/features/ai-fill/components/AiMark';
import { useRecord, useWorkspace } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { CustomerFormSheet } from './CustomerFormSheet';
import { CustomerSearchSheet } from './CustomerSearchSheet';
import { PartyRow } from './PartyRow';
import type { Editor } from '../../Editor';
import type { DraftCustomer } from '../../draft/orderDraft';
import { buildOtherCustomerChanges, buildPickedCustomerChanges } from '../../draft/partyChanges';
import { useAiFilledIndexes, useDraftField } from '../../hooks/useDraft';
import { CandidateChips } from '../CandidateChips';

const PHONE_ENDING_LENGTH = 4;

export function CustomerField({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('editor');
  const { isLargeText } = useTheme();
  const { currency } = useWorkspace();
  const { records, dependencies } = editor.store;
  const customer = useDraftField(editor, 'customer');
  const record = useRecord('customers', customer?.id);
  const proposal = record || customer?.candidateIds ? null : customer;
  const aiFilledIndex = useAiFilledIndexes(editor).get('customer');
  const search = useSheetState<void>();
  const form = useSheetState<DraftCustomer>();

  function pickCustomer(pickedCustomer: DraftCustomer | null): void {
    search.close();
    form.close();
    if (pickedCustomer)
      editor.editFields(...buildPickedCustomerChanges(records, editor.draft, pickedCustomer));
    else editor.editFields({ field: 'customer', value: null });
  }

  function pickOtherCustomer(): void {
    editor.editFields(...buildOtherCustomerChanges(records, editor.draft, dependencies.generateId));
  }

  function formatPhoneEnding(phone: string): string {
    return t('customer.phoneEnding', {
      digits: phone.replace(/\D/g, '').slice(-PHONE_ENDING_LENGTH),
    });
  }

  return (
    <AiHighlight index={aiFilledIndex}>
      <PartyRow
        icon="person-outline"
        label={t(proposal ? 'customer.new' : 'customer.label')}
        value={customer?.name}
        placeholder={t('search.placeholder')}
        detail={
          customer?.phone ? (
            <Text variant="secondary" color="text-muted">
              {customer.partialName
                ? formatPhoneEnding(customer.phone)
                : formatPhone(customer.phone, getPhoneCountry(currency))}
            </Text>
          ) : null
        }
        isAiFilled={aiFilledIndex !== undefined}
        onPress={() => (proposal ? form.open(proposal) : search.open())}
      />
      {customer?.partialName ? (
        <Button
          label={t('customer.someoneElse')}
          icon="swap-horizontal"
          variant="ghost"
          size="small"
          className={isLargeText ? 'ml-1 self-start' : '-mt-3 ml-[38px] self-start'}
          onPress={pickOtherCustomer}
        />
      ) : null}
      {customer?.candidateIds && (
        <CandidateChips
          candidates={customer.candidateIds.flatMap((id) => records.get('customers', id) ?? [])}
          getLabel={({ name, phone }) => (phone ? `${name} · ${formatPhoneEnding(phone)}` : name)}
          onPick={(candidate) =>
            pickCustomer({ ...candidate, phone: candidate.phone ?? customer.phone })
          }
          otherLabel={t('customer.someoneElse')}
          onPickOther={pickOtherCustomer}
        />
      )}

      <CustomerSearchSheet
        visible={search.visible}
        hasCustomer={customer !== null}
        onPick={pickCustomer}
        onCreate={(fields) => {
          search.close();
          form.open({ id: dependencies.generateId(), ...fields });
        }}
        onClose={search.close}
      />
      {form.value && (
        <CustomerFormSheet
          key={form.key}
          visible={form.visible}
          customer={form.value}
          onSubmit={(edited) => (edited === proposal ? form.close() : pickCustomer(edited))}
          onSearch={() => {
            form.close();
            search.open();
          }}
          onClose={form.close}
        />
      )}
    </AiHighlight>
  );
}
