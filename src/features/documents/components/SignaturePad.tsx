import { useMemo, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { COLORS } from '@/theme/tokens';

import { SignatureDrawing } from './SignatureDrawing';
import { extendStroke, SIGNATURE_HEIGHT, SIGNATURE_WIDTH, startStroke } from '../signaturePath';

interface SignaturePadProps {
  path: string;
  setPath: Dispatch<SetStateAction<string>>;
}

export function SignaturePad({ path, setPath }: SignaturePadProps): ReactNode {
  const { t } = useTranslation('documents');
  const [padWidth, setPadWidth] = useState(SIGNATURE_WIDTH);

  // With no minimum distance, the gesture activates before the scroll view around it can.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin((point) => setPath((current) => startStroke(current, point, padWidth)))
        .onUpdate((point) => setPath((current) => extendStroke(current, point, padWidth))),
    [padWidth, setPath],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('signature.pad')}
        className="overflow-hidden rounded-2xl border border-border-strong bg-white"
        style={{ aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT }}
        onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
      >
        <View
          className="absolute bottom-4 left-6 right-6 items-center border-t pt-2"
          style={{ borderColor: COLORS.light['border-strong'] }}
        >
          <Text variant="caption" maxScale={1.3} style={{ color: COLORS.light['text-muted'] }}>
            {t('signature.pad')}
          </Text>
        </View>
        {path ? <SignatureDrawing path={path} /> : null}
      </View>
    </GestureDetector>
  );
}
