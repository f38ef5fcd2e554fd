import { useCalendars } from 'expo-localization';

import { useHasWorkspace, useWorkspace } from '@/store/hooks';
import { useLocale } from '@/store/preferences';
import { useSession } from '@/sync/hooks';

import type { NewWorkspace } from '../accountApi';

/** The profile of the workspace that the server creates, should the user have none. */
export function useNewWorkspace(): NewWorkspace {
  const { name, lineOfWork, currency, timeZone } = useWorkspace();
  const hasWorkspace = useHasWorkspace();
  const isGuest = useSession() === null;
  const locale = useLocale();
  const [calendar] = useCalendars();

  if (!hasWorkspace) return { locale, timeZone: calendar.timeZone ?? undefined };
  return { name: isGuest ? name : '', lineOfWork, locale, currency, timeZone };
}
