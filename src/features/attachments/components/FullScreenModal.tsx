import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { FullScreenOverlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { usePreferences } from '@/store/preferences';
import { ThemeProvider } from '@/theme/ThemeProvider';

const MAX_TITLE_SCALE = 1.3;

interface FullScreenModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The black frame of the camera and the photo viewer. */
export function FullScreenModal({ title, onClose, children }: FullScreenModalProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const textSize = usePreferences((preferences) => preferences.textSize);

  return (
    <FullScreenOverlay label={title} onClose={onClose}>
      <StatusBar style="light" />

      <ThemeProvider preference="dark" textSize={textSize}>
        <View
          className="flex-1 bg-black"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="min-h-16 flex-row items-center gap-1 pl-1 pr-4">
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
            <Text role="heading" variant="heading" maxScale={MAX_TITLE_SCALE} className="flex-1">
              {title}
            </Text>
          </View>
          {children}
        </View>
      </ThemeProvider>
    </FullScreenOverlay>
  );
}
