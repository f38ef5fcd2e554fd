import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { LINE_OF_WORK_ICONS } from '@/components/common/lineOfWorkIcons';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LINES_OF_WORK, type LineOfWork } from '@/domain/records';

interface LineOfWorkPickerProps {
  value: LineOfWork;
  onChange: (value: LineOfWork) => void;
}

export function LineOfWorkPicker({ value, onChange }: LineOfWorkPickerProps): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);

  return (
    <View role="radiogroup" aria-label={t('lineOfWork')} className="gap-2">
      {LINES_OF_WORK.map((lineOfWork) => {
        const isSelected = lineOfWork === value;
        return (
          <Touchable
            key={lineOfWork}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(lineOfWork)}
            className={twMerge(
              'flex-row items-center gap-3 rounded-2xl border-2 bg-surface px-3.5 py-2.5',
              isSelected ? 'border-primary' : 'border-surface',
            )}
          >
            <IconTile
              icon={LINE_OF_WORK_ICONS[lineOfWork]}
              tone={isSelected ? 'progress' : 'neutral'}
            />
            <View className="flex-1">
              <Text weight="semibold">{t(`common:lineOfWork.${lineOfWork}`)}</Text>
              <Text variant="secondary" color="text-muted">
                {t(`trades.${lineOfWork}`)}
              </Text>
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'primary-text' : 'border-strong'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
