import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatPhone, getPhoneCountry } from '@/domain/phone';
import { useWorkspace } from '@/store/hooks';

import { AnswerCard } from './AnswerCard';
import { AnswerOrders } from './AnswerOrders';
import type { FinancePerson, FinanceQueryResult, Question } from '../financeQuery';

interface CandidateListProps {
  candidates: FinancePerson[];
  onChoose: (personId: string) => void;
}

function CandidateList({ candidates, onChoose }: CandidateListProps): ReactNode {
  const { t } = useTranslation('reports');
  const country = getPhoneCountry(useWorkspace().currency);

  return (
    <Section title={t('question.candidates', { count: candidates.length })}>
      <ListCard>
        {candidates.map(({ id, name, role, phone }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={phone ? formatPhone(phone, country) : t(`roles.${role}`)}
            onPress={() => onChoose(id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function UnrecognizedNotice({ result }: { result: FinanceQueryResult }): ReactNode {
  const { t } = useTranslation('reports');
  const words = result.unknownWords.join(', ');
  const textCause = words ? 'unknownWords' : 'unsupported';
  const cause = result.question ? textCause : 'silence';

  return (
    <Banner
      tone="warning"
      icon="help-circle"
      title={t(`unrecognized.${cause}.title`, { words })}
      message={t(`unrecognized.${cause}.message`)}
    />
  );
}

interface QuestionResultProps {
  result: FinanceQueryResult;
  onAsk: (question: Question) => void;
}

export function QuestionResult({ result, onAsk }: QuestionResultProps): ReactNode {
  const { question: text, outcome, answer, candidates } = result;

  return (
    <>
      {outcome === 'unrecognized' && <UnrecognizedNotice result={result} />}
      {outcome === 'ambiguous_name' && (
        <CandidateList candidates={candidates} onChoose={(personId) => onAsk({ text, personId })} />
      )}
      {answer && <AnswerCard answer={answer} />}
      {answer && <AnswerOrders answer={answer} />}
    </>
  );
}
