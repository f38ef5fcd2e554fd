import { impactAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { CANCELLED_ERROR_CODE } from '@/api/ApiError';
import { showErrorToast } from '@/components/common/showErrorToast';
import { showToast } from '@/components/ui/Toast';
import type { Capture, CaptureInput, FillResponse } from '@/features/ai-fill/capture';
import { HAS_FILLED_SLOT } from '@/features/ai-fill/hooks/useGuestNotice';
import { usePermission } from '@/store/hooks';
import { useLocale } from '@/store/preferences';
import { useDataLayer } from '@/sync/hooks';

import type { Editor } from '../Editor';
import type { PendingCapture } from '../draft/editorState';
import { hasSpokenPrice } from '../draft/fillChanges';
import { keepCapture, runFill } from '../runFill';

interface ProcessingCapture {
  id: string;
  type: Capture['type'];
}

export interface FillRunner {
  /** The capture that is being stored or sent. */
  processingCapture: ProcessingCapture | null;
  submitCapture: (input: CaptureInput, replacedFillId?: string) => void;
  retryCapture: (pendingCapture: PendingCapture) => void;
  cancelFill: () => void;
}

/** Runs one fill at a time. `onFailure` is called when a capture stays pending. */
export function useFillRunner(editor: Editor, onFailure: () => void): FillRunner {
  const { t } = useTranslation('aiFill');
  const dataLayer = useDataLayer();
  const locale = useLocale();
  const canEditPrices = usePermission('price_edits');
  const [processingCapture, setProcessingCapture] = useState<ProcessingCapture | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportFill({ transcript, operations }: FillResponse): void {
    void Promise.allSettled([impactAsync(), editor.store.localValues.write(HAS_FILLED_SLOT, true)]);
    AccessibilityInfo.announceForAccessibility(t('card.announcement', { transcript }));
    if (!canEditPrices && operations.some(hasSpokenPrice)) {
      showToast({ tone: 'warning', message: t('spokenPriceIgnored') });
    }
  }

  async function processCapture(
    capture: ProcessingCapture,
    keptCapture: Promise<PendingCapture>,
  ): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProcessingCapture(capture);
    try {
      const response = await runFill(editor, await keptCapture, { dataLayer, locale, signal });
      if (response) reportFill(response);
      else onFailure();
    } catch (error) {
      showErrorToast(error);
    }
    controllerRef.current = null;
    setProcessingCapture(null);
  }

  return {
    processingCapture,
    submitCapture(input, replacedFillId) {
      const id = editor.store.dependencies.generateId();
      const fields = { id, failureCode: CANCELLED_ERROR_CODE, replacedFillId };
      void processCapture({ id, type: input.type }, keepCapture(editor, input, fields));
    },
    retryCapture(pendingCapture) {
      const { id, capture } = pendingCapture;
      void processCapture({ id, type: capture.type }, Promise.resolve(pendingCapture));
    },
    cancelFill: () => controllerRef.current?.abort(),
  };
}
