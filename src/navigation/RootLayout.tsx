import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

/** What stays mounted on every screen, inside the navigation container. */
export function RootLayout({ children }: { children: ReactNode }): ReactNode {
  return <BottomSheetModalProvider>{children}</BottomSheetModalProvider>;
}
