import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePreferences } from '@/store/preferences';
import { ThemeProvider } from '@/theme/ThemeProvider';

const MAX_TITLE_SCALE = 1.3;

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The black frame of the camera and the photo viewer. It covers toasts and dialogs. */
export function FullScreenModal({ title, onClose, children }: FullScreenModalProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const textSize = usePreferences((preferences) => preferences.textSize);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <ThemeProvider preference="dark" textSize={textSize}>
          <View
            className="flex-1 bg-black"
            style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
          >
            <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-4">
              <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
              <Text role="heading" variant="heading" maxScale={MAX_TITLE_SCALE} className="flex-1">
                {title}
              </Text>
            </View>
            {children}
          </View>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
