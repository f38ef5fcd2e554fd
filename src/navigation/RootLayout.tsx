import type { ReactNode } from 'react';

import { OverlayProvider } from '@/components/ui/Overlay';
import { SendPrompts } from '@/features/documents/components/SendPrompts';
import { PaymentSheetHost } from '@/features/finance/components/sheets/PaymentSheetHost';
import { LimitWarningSheet } from '@/features/plans/components/LimitWarningSheet';
import { PurchaseWatcher } from '@/features/plans/components/PurchaseWatcher';
import { Reminders } from '@/features/schedule/reminders/Reminders';
import { ShareIntakeSheet } from '@/features/share-intake/components/ShareIntakeSheet';

/** What stays mounted on every screen, inside the navigation container. */
export function RootLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <OverlayProvider>
      {children}
      <LimitWarningSheet />
      <PaymentSheetHost />
      <PurchaseWatcher />
      <Reminders />
      <SendPrompts />
      <ShareIntakeSheet />
    </OverlayProvider>
  );
}
