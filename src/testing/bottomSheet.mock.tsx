/**
 * The library's own mock renders closed sheets, in place. This one renders only open sheets, and
 * through the real portal, so that their content has the contexts and the timing it has on a phone.
 */

import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, use, useId, useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

const IsInSheetContext = createContext(false);

export function BottomSheetModal({ ref, children }) {
  const key = useId();
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  if (!isPresented) return null;

  return (
    <Portal>
      <IsInSheetContext key={key} value>
        {children}
      </IsInSheetContext>
    </Portal>
  );
}

export const useBottomSheetInternal = () => use(IsInSheetContext);
export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const useBottomSheetModal = () => ({ dismissAll: () => undefined });
