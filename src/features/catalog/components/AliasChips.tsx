import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { joinDetails } from '@/domain/text';

import type { Alias } from '../catalogList';

interface AliasChipsProps {
  aliases: readonly Alias[];
  onRemove: (alias: Alias) => void;
}

export function AliasChips({ aliases, onRemove }: AliasChipsProps): ReactNode {
  const { t } = useTranslation('catalog');
  if (aliases.length === 0) return null;

  return (
    <Field label={t('aliases.label')} hint={t('aliases.hint')}>
      <View className="flex-row flex-wrap gap-2">
        {aliases.map((alias) => {
          const label = joinDetails([`“${alias.phrase}”`, alias.assetLabel]);
          return (
            <Chip
              key={label}
              icon="close"
              label={label}
              aria-label={t('aliases.remove', { label })}
              onPress={() => onRemove(alias)}
            />
          );
        })}
      </View>
    </Field>
  );
}
