import { useMemo, type ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

import { splitTranscript } from '../transcriptSegments';

/** A long message must not push the order off the screen. Editing it shows all of it. */
const MAX_LINE_COUNT = 10;

interface TranscriptProps {
  transcript: string;
  sourceTexts: readonly string[];
}

/** What was heard or read. The words that the fill used are violet and bold. */
export function Transcript({ transcript, sourceTexts }: TranscriptProps): ReactNode {
  const segments = useMemo(
    () => splitTranscript(transcript, sourceTexts),
    [transcript, sourceTexts],
  );

  return (
    <Text variant="secondary" color="text-muted" numberOfLines={MAX_LINE_COUNT} className="flex-1">
      {segments.map(({ text, isUsed }, index) =>
        isUsed ? (
          <Text key={index} variant="secondary" weight="semibold" color="ai">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
