import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinnedTextScale } from '@/theme/ThemeProvider';

import { IconButton } from './IconButton';
import { useOverlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const TOP_MARGIN = 16;
const BOTTOM_PADDING = 16;

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }): ReactNode {
  return (
    <BottomSheetBackdrop accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} {...props} />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <Backdrop pressBehavior="none" {...props} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="pointer-events-none rounded-t-3xl bg-surface-raised" />;
}

function Handle(): ReactNode {
  return <View className="mb-1 mt-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called when the user asks to close: close button, back button, backdrop or swipe. */
  onClose: () => void;
  /** Fills the screen, for content whose height changes as the user types. */
  fullHeight?: boolean;
  /** Pinned under the content of a `fullHeight` sheet. */
  footer?: ReactNode;
  /** Turns off closing by backdrop and swipe, so that `onClose` can ask first. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** A bottom sheet with scrolling content. The content is mounted each time it opens. */
export function Sheet({
  visible,
  title,
  onClose,
  fullHeight = false,
  footer,
  hasUnsavedInput = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (visible === isPresentedRef.current) return;
    isPresentedRef.current = visible;
    if (visible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [visible]);

  useOverlay(visible, onClose);

  /** The library ignores `dismiss` until the sheet is measured, and then opens it anyway. */
  function repeatIgnoredDismissal(snapIndex: number): void {
    if (snapIndex >= 0 && !isPresentedRef.current) modalRef.current?.dismiss();
  }

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!fullHeight}
      enablePanDownToClose={!hasUnsavedInput}
      enableBlurKeyboardOnGesture
      keyboardBehavior={fullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={hasUnsavedInput ? InertBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={repeatIgnoredDismissal}
      onDismiss={handleDismiss}
    >
      <SheetScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        className="w-full max-w-content gap-4 self-center px-4"
        style={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
      >
        <View className="-mb-2 -mr-2 flex-row items-start gap-2">
          <Text role="heading" variant="heading" className="flex-1 self-center py-2">
            {title}
          </Text>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </View>
        {children}
      </SheetScrollView>
      {footer ? (
        <View
          className="w-full max-w-content gap-2 self-center border-t border-border px-4 pt-3"
          style={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
        >
          <PinnedTextScale>{footer}</PinnedTextScale>
        </View>
      ) : null}
    </BottomSheetModal>
  );
}
