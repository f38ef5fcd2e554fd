import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Editor } from '../Editor';
import { getFieldKey } from '../draft/draftChanges';
import { selectDraft } from '../draft/draftHistory';
import type { OrderDraft } from '../draft/orderDraft';

interface EditorView {
  draft: OrderDraft;
  /** Returns a field's index within the last fill that set it, or -1 when it is not AI-filled. */
  getAiFilledIndex: (fieldKey: string) => number;
}

/** The draft as it is shown. The caller renders again with each change. */
export function useEditorView(editor: Editor): EditorView {
  const history = useStore(editor.state, (state) => state.history);

  return useMemo(() => {
    const indexes = new Map(
      history.fills.flatMap(({ changes }) =>
        changes.map((change, index) => [getFieldKey(change), change.value === null ? -1 : index]),
      ),
    );
    return {
      draft: selectDraft(history),
      getAiFilledIndex: (fieldKey) => indexes.get(fieldKey) ?? -1,
    };
  }, [history]);
}
