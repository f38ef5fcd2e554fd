import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useStore } from '@/store/hooks';

import { EditorHeader } from '../components/EditorHeader';
import { OrderEditor } from '../components/OrderEditor';
import type { OrderEditorParams } from '../editorParams';
import { openEditor } from '../openEditor';

export function OrderEditorScreen({
  route,
}: StaticScreenProps<OrderEditorParams | undefined>): ReactNode {
  const store = useStore();
  const params = route.params ?? {};
  const {
    data: editor,
    error,
    mutate: loadEditor,
    submittedAt,
  } = useMutation({
    mutationFn: (options: { restoreDraft: boolean }) => openEditor(store, params, options),
    gcTime: 0,
  });

  useEffect(() => loadEditor({ restoreDraft: true }), [loadEditor, store, route.params]);

  if (editor) {
    return (
      <OrderEditor
        key={submittedAt}
        editor={editor}
        params={params}
        onRestart={() => loadEditor({ restoreDraft: false })}
      />
    );
  }
  return (
    <ScrollScreen header={<EditorHeader orderId={params.orderId} />}>
      {error ? (
        <ErrorBanner error={error} onRetry={() => loadEditor({ restoreDraft: true })} />
      ) : (
        <SkeletonList />
      )}
    </ScrollScreen>
  );
}
