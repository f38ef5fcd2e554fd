import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';

import { ThemeVariables } from '@/theme/ThemeProvider';

import { Button } from './Button';
import { Text } from './Text';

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
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

/** Renders the question of `confirmAction`. Mounted once, at the root. */
export function ConfirmDialogHost(): ReactNode {
  const { t } = useTranslation();
  const { request } = useConfirmStore();
  if (!request) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={request.title}
      onRequestClose={() => answerRequest(false)}
    >
      <ThemeVariables>
        <ScrollView
          className="bg-black/60"
          contentContainerClassName="grow items-center justify-center px-6 py-16"
        >
          <View
            role="alertdialog"
            aria-label={request.title}
            className="w-full max-w-sm gap-2 rounded-3xl bg-surface-raised p-6"
          >
            <Text role="heading" variant="heading">
              {request.title}
            </Text>
            {request.message ? <Text color="text-muted">{request.message}</Text> : null}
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
        </ScrollView>
      </ThemeVariables>
    </Modal>
  );
}
