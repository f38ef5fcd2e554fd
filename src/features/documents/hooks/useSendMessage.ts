import { useAdapters } from '@/adapters/adapters';
import { showErrorToast } from '@/components/common/showErrorToast';
import { getPhoneCountry } from '@/domain/phone';
import { useWorkspace } from '@/store/hooks';

import { openMessage, type Message } from '../messages';

/** Returns `openMessage` for this workspace. It needs no account, and shows its own errors. */
export function useSendMessage(): (message: Message) => Promise<void> {
  const { externalApps } = useAdapters();
  const country = getPhoneCountry(useWorkspace().currency);

  return async (message) => {
    await openMessage(externalApps, message, country).catch(showErrorToast);
  };
}
