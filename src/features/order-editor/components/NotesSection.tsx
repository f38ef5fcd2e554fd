import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { TextInput } from '@/components/ui/TextInput';
import { showToast } from '@/components/ui/Toast';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { AiChip, AiHighlight } from '@/features/ai-fill/components/AiMark';

import type { Editor } from '../Editor';
import type { AddedNote } from '../draft/orderDraft';
import { useAiFilledIndexes, useDraftField } from '../hooks/useDraft';

const INPUT_MIN_HEIGHT = 68;

function AddedNoteField({ editor, note }: { editor: Editor; note: AddedNote }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const aiFilledIndex = useAiFilledIndexes(editor).get(note.id);
  const otherVisibility = note.visibility === 'customer' ? 'internal' : 'customer';

  function replaceNote(value: AddedNote | null): void {
    editor.editFields({ field: 'addedNotes', id: note.id, value });
  }

  function removeNote(): void {
    replaceNote(null);
    showToast({
      tone: 'info',
      message: t('notes.removed'),
      action: { label: t('common:actions.undo'), onPress: () => replaceNote(note) },
    });
  }

  return (
    <AiHighlight index={aiFilledIndex}>
      <View className="flex-row items-start gap-2 px-3">
        <TextInput
          aria-label={t('notes.added')}
          multiline
          minHeight={0}
          value={note.text}
          onChangeText={(text) => replaceNote({ ...note, text })}
        />
        {aiFilledIndex !== undefined && (
          <View className="pt-3">
            <AiChip />
          </View>
        )}
      </View>
      <View className="-mt-2 flex-row items-center justify-between border-b border-border">
        <Button
          label={t(`notes.moveTo.${otherVisibility}`)}
          variant="ghost"
          size="small"
          className="shrink"
          onPress={() => replaceNote({ ...note, visibility: otherVisibility })}
        />
        <IconButton icon="trash-outline" label={t('notes.remove')} onPress={removeNote} />
      </View>
    </AiHighlight>
  );
}

interface NotesFieldProps {
  editor: Editor;
  visibility: AddedNote['visibility'];
}

function NotesField({ editor, visibility }: NotesFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const field = `${visibility}Notes` as const;
  const typedText = useDraftField(editor, field);
  const addedNotes = useDraftField(editor, 'addedNotes').filter(
    (note) => note.visibility === visibility,
  );

  return (
    <Field label={t(`notes.${visibility}.label`)} hint={t(`notes.${visibility}.hint`)}>
      <View className="overflow-hidden rounded-xl border border-border-strong">
        {addedNotes.map((note) => (
          <AddedNoteField key={note.id} editor={editor} note={note} />
        ))}
        <View className="flex-row px-3">
          <TextInput
            aria-label={t(`notes.${visibility}.label`)}
            placeholder={t(`notes.${visibility}.placeholder`)}
            multiline
            minHeight={INPUT_MIN_HEIGHT}
            maxLength={MAX_LENGTHS.notes}
            value={typedText}
            onChangeText={(text) => editor.editDetails({ [field]: text })}
          />
        </View>
      </View>
    </Field>
  );
}

export function NotesSection({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('editor');

  return (
    <Section title={t('notes.title')}>
      <Card className="gap-4">
        <NotesField editor={editor} visibility="customer" />
        <NotesField editor={editor} visibility="internal" />
      </Card>
    </Section>
  );
}
