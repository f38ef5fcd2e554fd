import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddRow } from '@/components/ui/AddRow';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useFeature, useGenerateId, useRecords } from '@/store/hooks';

import { ChecklistEntryRow } from './ChecklistEntryRow';
import { appendChecklistItems, type ChecklistEntryFields } from '../checklist';
import { useBuiltInTemplate } from '../hooks/useBuiltInTemplate';

interface ChecklistEditorProps {
  entries: ChecklistEntryFields[];
  onChange: (entries: ChecklistEntryFields[]) => void;
}

function ChecklistActions({ entries, onChange }: ChecklistEditorProps): ReactNode {
  const { t } = useTranslation(['checklists', 'common']);

  function removeChecklist(): void {
    onChange([]);
    showToast({
      tone: 'info',
      message: t('removed'),
      action: { label: t('common:actions.undo'), onPress: () => onChange(entries) },
    });
  }

  return (
    <View className="flex-row flex-wrap justify-between p-1.5">
      <Button label={t('remove')} variant="plain" size="small" onPress={removeChecklist} />
      {entries.some((entry) => !entry.state) && (
        <Button
          label={t('markRestOk')}
          icon="checkmark-done"
          variant="ghost"
          size="small"
          onPress={() =>
            onChange(entries.map((entry) => ({ ...entry, state: entry.state ?? 'ok' })))
          }
        />
      )}
    </View>
  );
}

export function ChecklistEditor({ entries, onChange }: ChecklistEditorProps): ReactNode {
  const { t } = useTranslation('checklists');
  const generateId = useGenerateId();
  const builtInTemplate = useBuiltInTemplate();
  const customTemplates = useRecords('checklistTemplates');
  const hasChoice = useFeature('custom_checklists') && customTemplates.length > 0;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isEmpty = entries.length === 0;
  const answeredCount = entries.filter((entry) => entry.state).length;

  function addTemplate({ items }: { items: string[] }): void {
    setIsPickerOpen(false);
    onChange(appendChecklistItems(entries, items, generateId));
  }

  function replaceEntry(entry: ChecklistEntryFields): void {
    onChange(entries.map((other) => (other.id === entry.id ? entry : other)));
  }

  return (
    <Section
      title={t('title')}
      trailing={
        !isEmpty && (
          <Text variant="caption" color="text-muted">
            {t('progress', { answered: answeredCount, total: entries.length })}
          </Text>
        )
      }
    >
      <ListCard>
        {entries.map((entry) => (
          <ChecklistEntryRow key={entry.id} entry={entry} onChange={replaceEntry} />
        ))}
        {!isEmpty && <ChecklistActions entries={entries} onChange={onChange} />}
        {(isEmpty || hasChoice) && (
          <AddRow
            icon="checkbox-outline"
            label={t('add')}
            onPress={() => (hasChoice ? setIsPickerOpen(true) : addTemplate(builtInTemplate))}
          />
        )}
      </ListCard>
      <Sheet visible={isPickerOpen} title={t('add')} onClose={() => setIsPickerOpen(false)}>
        <ListCard>
          {[...customTemplates, builtInTemplate].map((template, index) => (
            <ListRow
              key={index}
              icon="checkbox-outline"
              title={template.name}
              subtitle={t('itemCount', { count: template.items.length })}
              chevron={false}
              onPress={() => addTemplate(template)}
            />
          ))}
        </ListCard>
      </Sheet>
    </Section>
  );
}
