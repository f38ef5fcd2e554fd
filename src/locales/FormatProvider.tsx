import { createContext, use, useMemo, type ReactNode } from 'react';

import { createFormatters, type FormatSettings, type Formatters } from './formatters';

const FormatContext = createContext<Formatters | null>(null);

export function FormatProvider({
  locale,
  currency,
  timeZone,
  children,
}: FormatSettings & { children: ReactNode }): ReactNode {
  const formatters = useMemo(
    () => createFormatters({ locale, currency, timeZone }),
    [locale, currency, timeZone],
  );

  return <FormatContext value={formatters}>{children}</FormatContext>;
}

export function useFormatters(): Formatters {
  const formatters = use(FormatContext);
  if (!formatters) throw new Error('useFormatters requires a FormatProvider.');
  return formatters;
}
