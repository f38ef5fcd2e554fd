import type { Receivable } from '@/domain/balance';
import { useSendMessage } from '@/features/documents/hooks/useSendMessage';
import { useRecord, useWorkspace } from '@/store/hooks';

import { buildReminderMessage } from '../reminderMessage';

/** The function opens the messenger with a reminder. Null when `receivable` has no customer. */
export function useSendReminder(receivable: Receivable): (() => Promise<void>) | null {
  const workspace = useWorkspace();
  const customer = useRecord('customers', receivable.customerId);
  const sendMessage = useSendMessage();
  if (!customer) return null;

  return () =>
    sendMessage({
      phone: customer.phone,
      text: buildReminderMessage(workspace, customer, receivable),
    });
}
