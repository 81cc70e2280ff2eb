import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, ListRow, OptionRow, PagedRows, Section } from '@/components/ui';
import { useQuestionText } from '@/hooks/import/useQuestionText';
import type { Ambiguity } from '@/services/import/plan/planTypes';

import type { ChoiceProps } from './choiceProps';

export function countOpenQuestions({ plan, choices }: Omit<ChoiceProps, 'onChange'>): number {
  return plan.ambiguities.filter(({ kind }) => choices[kind] === undefined).length;
}

interface QuestionProps {
  ambiguity: Ambiguity;
  answer: string | undefined;
  onAnswer: (answer: string) => void;
}

function Question({ ambiguity, answer, onAnswer }: QuestionProps): ReactElement {
  const { title, options } = useQuestionText(ambiguity);
  return (
    <PagedRows items={options}>
      {(visibleOptions) => (
        <ListGroup>
          <ListRow
            icon={answer === undefined ? 'help-outline' : 'checkmark-outline'}
            title={title}
          />
          <View role="radiogroup" aria-label={title}>
            {visibleOptions.map(({ value, label, description }) => (
              <OptionRow
                key={value}
                title={label}
                subtitle={description}
                isSelected={value === answer}
                onPress={() => onAnswer(value)}
              />
            ))}
          </View>
        </ListGroup>
      )}
    </PagedRows>
  );
}

/** No answer is preselected, so that a guess cannot pass unnoticed. */
export function QuestionsSection({ plan, choices, onChange }: ChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  if (plan.ambiguities.length === 0) return null;

  const isAnswered = countOpenQuestions({ plan, choices }) === 0;
  return (
    <Section
      title={t(isAnswered ? 'import.questions.answeredSection' : 'import.questions.section')}
    >
      {plan.ambiguities.map((ambiguity) => (
        <Question
          key={ambiguity.kind}
          ambiguity={ambiguity}
          answer={choices[ambiguity.kind]}
          onAnswer={(answer) => onChange({ [ambiguity.kind]: answer })}
        />
      ))}
    </Section>
  );
}
