import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

// A header is fixed, so larger text would leave no room for the content.
const MAX_TEXT_SCALE = 1.3;

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a stacked screen, with a back or close button. */
export function StackHeader({
  title,
  subtitle,
  actions,
  dismissAction = 'back',
}: HeaderProps & { dismissAction?: 'back' | 'close' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-16 flex-row items-center gap-1 py-2 pl-1 pr-2">
      <IconButton
        icon={dismissAction === 'back' ? 'arrow-back' : 'close'}
        label={t(`actions.${dismissAction}`)}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2} maxScale={MAX_TEXT_SCALE}>
          {title}
        </Text>
        <Subtitle text={subtitle} />
      </View>
      {actions}
    </View>
  );
}

/** The header of a tab, with a large title. */
export function TabHeader({ title, subtitle, actions }: HeaderProps): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center py-2 pl-4 pr-2">
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={1} maxScale={MAX_TEXT_SCALE}>
          {title}
        </Text>
        <Subtitle text={subtitle} />
      </View>
      {actions}
    </View>
  );
}

function Subtitle({ text }: { text?: string }): ReactNode {
  if (!text) return null;

  return (
    <Text variant="secondary" color="text-muted" numberOfLines={1} maxScale={MAX_TEXT_SCALE}>
      {text}
    </Text>
  );
}
