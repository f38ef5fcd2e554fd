import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import type { Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Keeps `subtitle` to one line, for text with no break opportunity, such as an email address. */
  truncateSubtitle?: boolean;
  icon?: IconName;
  tone?: Tone;
  /** Shown in place of `icon`, for example an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Set to false for a row that acts in place and opens nothing. */
  chevron?: boolean;
}

/** With large text, `icon` and `leading` are left out, so that long words and amounts fit. */
export function ListRow({
  title,
  subtitle,
  truncateSubtitle = false,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  chevron = true,
}: ListRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const content = (
    <>
      {!isLargeText && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <Row className="flex-1 gap-y-1">
        <View className="shrink">
          <Text weight="medium" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="secondary"
              color="text-muted"
              numberOfLines={truncateSubtitle ? 1 : undefined}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? <View className="items-start">{trailing}</View> : null}
      </Row>
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;

  return (
    <Touchable className={ROW_CLASS_NAME} onPress={onPress}>
      {content}
      {chevron && <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}
