import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { useTheme } from '@/theme/ThemeProvider';

import { CHECKLIST_STATE_STYLES } from './checklistStateStyles';
import { CHECKLIST_STATES, type ChecklistEntryFields, type ChecklistState } from '../checklist';

interface StateButtonProps {
  state: ChecklistState;
  isSelected: boolean;
  onPress: () => void;
}

function StateButton({ state, isSelected, onPress }: StateButtonProps): ReactNode {
  const { t } = useTranslation('checklists');
  const { colors } = useTheme();
  const { icon, tone } = CHECKLIST_STATE_STYLES[state];
  const color = isSelected ? 'surface' : 'text-muted';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`state.${state}`)}
      hitSlop={2}
      className="h-11 min-w-11 items-center justify-center rounded-xl px-1"
      style={{ backgroundColor: colors[isSelected ? tone : 'background'] }}
      onPress={onPress}
    >
      {state === 'na' ? (
        <Text variant="caption" weight="semibold" color={color} maxScale={1.5}>
          {t('notApplicableShort')}
        </Text>
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

interface ChecklistEntryRowProps {
  entry: ChecklistEntryFields;
  onChange: (entry: ChecklistEntryFields) => void;
}

export function ChecklistEntryRow({ entry, onChange }: ChecklistEntryRowProps): ReactNode {
  const { t } = useTranslation('checklists');
  const [isEditingNote, setIsEditingNote] = useState(false);
  const hasNoteField = isEditingNote || entry.state === 'fail' || entry.note !== '';

  return (
    <View className="gap-2 py-2 pl-4 pr-3">
      <Row>
        <Touchable
          aria-label={t('addNoteTo', { item: entry.item })}
          className="min-h-11 shrink grow justify-center"
          onPress={() => setIsEditingNote(true)}
        >
          <Text variant="secondary" weight="medium">
            {entry.item}
          </Text>
          {entry.state && !hasNoteField && (
            <Text variant="caption" color="text-muted">
              {t('addNote')}
            </Text>
          )}
        </Touchable>
        <View role="radiogroup" aria-label={entry.item} className="flex-row gap-1">
          {CHECKLIST_STATES.map((state) => (
            <StateButton
              key={state}
              state={state}
              isSelected={entry.state === state}
              onPress={() => onChange({ ...entry, state: entry.state === state ? null : state })}
            />
          ))}
        </View>
      </Row>
      {hasNoteField && (
        <View className="mb-1 flex-row rounded-xl bg-background px-3">
          <TextInput
            aria-label={t('noteFor', { item: entry.item })}
            placeholder={t('notePlaceholder')}
            autoFocus={isEditingNote}
            maxLength={MAX_LENGTHS.checklistNote}
            value={entry.note}
            onChangeText={(note) => onChange({ ...entry, note })}
            onFocus={() => setIsEditingNote(true)}
          />
        </View>
      )}
    </View>
  );
}
