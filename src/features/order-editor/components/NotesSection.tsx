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
import { AiChip, AiHighlight } from '@/features/ai-fill/components/AiMark';

import type { Editor } from '../Editor';
import type { AddedNote } from '../draft/orderDraft';
import { useEditorView } from '../hooks/useEditorView';

const MAX_NOTE_LENGTH = 20_000;

function AddedNoteField({ editor, note }: { editor: Editor; note: AddedNote }): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const aiFilledIndex = useEditorView(editor).getAiFilledIndex(note.id);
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
      <View className="flex-row px-3">
        <TextInput
          aria-label={t('notes.added')}
          multiline
          value={note.text}
          onChangeText={(text) => replaceNote({ ...note, text })}
        />
      </View>
      <View className="flex-row flex-wrap items-center border-b border-border pl-3">
        {aiFilledIndex >= 0 && <AiChip />}
        <Button
          label={t(`notes.moveTo.${otherVisibility}`)}
          variant="plain"
          size="small"
          className="ml-auto"
          onPress={() => replaceNote({ ...note, visibility: otherVisibility })}
        />
        <IconButton icon="trash-outline" label={t('notes.remove')} onPress={removeNote} />
      </View>
    </AiHighlight>
  );
}

export function NotesSection({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation('editor');
  const { draft } = useEditorView(editor);

  return (
    <Section title={t('notes.title')}>
      <Card className="gap-4">
        {(['customer', 'internal'] as const).map((visibility) => (
          <Field
            key={visibility}
            label={t(`notes.${visibility}.label`)}
            hint={t(`notes.${visibility}.hint`)}
          >
            <View className="overflow-hidden rounded-xl border border-border-strong">
              {draft.addedNotes
                .filter((note) => note.visibility === visibility)
                .map((note) => (
                  <AddedNoteField key={note.id} editor={editor} note={note} />
                ))}
              <View className="flex-row px-3">
                <TextInput
                  aria-label={t(`notes.${visibility}.label`)}
                  placeholder={t(`notes.${visibility}.placeholder`)}
                  multiline
                  maxLength={MAX_NOTE_LENGTH}
                  value={draft[`${visibility}Notes`]}
                  onChangeText={(text) => editor.editDetails({ [`${visibility}Notes`]: text })}
                />
              </View>
            </View>
          </Field>
        ))}
      </Card>
    </Section>
  );
}
