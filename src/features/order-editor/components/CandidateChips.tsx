import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

interface CandidateChipsProps<Candidate> {
  candidates: Candidate[];
  getLabel: (candidate: Candidate) => string;
  onPick: (candidate: Candidate) => void;
  /** The chip for none of the candidates. */
  otherLabel: string;
  onPickOther: () => void;
}

/** Asks which of several equally good matches was meant. */
export function CandidateChips<Candidate extends { id: string }>({
  candidates,
  getLabel,
  onPick,
  otherLabel,
  onPickOther,
}: CandidateChipsProps<Candidate>): ReactNode {
  const { t } = useTranslation('editor');

  return (
    <View className="gap-2 px-4 pb-3">
      <Text variant="secondary" weight="semibold" color="ai">
        {t('ambiguous.question')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {candidates.map((candidate) => (
          <Chip
            key={candidate.id}
            label={getLabel(candidate)}
            className="border-ai"
            onPress={() => onPick(candidate)}
          />
        ))}
        <Chip label={otherLabel} onPress={onPickOther} />
      </View>
    </View>
  );
}
