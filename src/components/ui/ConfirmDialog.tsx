import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { PinnedTextScale } from '@/theme/ThemeProvider';

import { Button } from './Button';
import { CoveredContent } from './CoveredContent';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

const FADE_DURATION_MS = 150;
const MARGIN = 16;

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

function answerRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Asks a yes-or-no question. Resolves to false on cancel and on the back button. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  answerRequest(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

function ConfirmDialog({ request }: { request: ConfirmRequest }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useBackButton(true, () => answerRequest(false));

  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={StyleSheet.absoluteFill}>
      <View
        className="flex-1 items-center justify-center bg-black/60 px-4"
        style={{ paddingTop: insets.top + MARGIN, paddingBottom: insets.bottom + MARGIN }}
      >
        <View
          role="alertdialog"
          aria-label={request.title}
          className="w-full max-w-sm shrink gap-2 rounded-3xl bg-surface-raised p-5"
        >
          <ScrollView className="grow-0" contentContainerClassName="gap-2">
            <Text role="heading" variant="heading">
              {request.title}
            </Text>
            {request.message ? <Text color="text-muted">{request.message}</Text> : null}
          </ScrollView>

          <Button
            label={request.confirmLabel}
            variant={request.destructive ? 'danger' : 'primary'}
            className="mt-3"
            onPress={() => answerRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? t('actions.cancel')}
            variant="outline"
            onPress={() => answerRequest(false)}
          />
        </View>
      </View>
    </Animated.View>
  );
}

/** Draws the question of `confirmAction` above `children`. Mounted once, at the root. */
export function ConfirmDialogHost({ children }: { children: ReactNode }): ReactNode {
  const { request } = useConfirmStore();

  return (
    <>
      <CoveredContent isCovered={request !== null}>{children}</CoveredContent>
      <PinnedTextScale>{request && <ConfirmDialog request={request} />}</PinnedTextScale>
    </>
  );
}
