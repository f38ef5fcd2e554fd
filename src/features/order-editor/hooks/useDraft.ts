/** Each section subscribes to its own field, so that typing a note renders only the notes. */

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Editor } from '../Editor';
import { mapAiFilledIndexes, selectDraft } from '../draft/draftHistory';
import type { EditorState } from '../draft/editorState';
import type { OrderDraft } from '../draft/orderDraft';

export function useDraftField<Field extends keyof OrderDraft>(
  editor: Editor,
  field: Field,
): OrderDraft[Field] {
  return useStore(
    editor.state,
    useShallow((state: EditorState) => selectDraft(state.history)[field]),
  );
}

export function useAiFilledIndexes(editor: Editor): ReadonlyMap<string, number> {
  const fills = useStore(editor.state, (state) => state.history.fills);
  return useMemo(() => mapAiFilledIndexes(fills), [fills]);
}
