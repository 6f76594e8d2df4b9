import { DATE_ORDERS, type Question } from '@upbow/shared/csv';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, type ChoiceProps, Field } from '@/components/ui';
import { useFormatters } from '@/providers';

import type { Answers, ImportDraft } from './useCsvImport';

export interface AnswerProps {
  draft: ImportDraft;
  onAnswer: (changes: Answers) => void;
}

function ChoiceCard<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Card isTinted>
      <Field label={props.label}>
        <ChipGroup {...props} />
      </Field>
    </Card>
  );
}

function QuestionCard({
  question,
  draft: { answers, log },
  onAnswer,
}: AnswerProps & { question: Question }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();

  switch (question.kind) {
    case 'dateOrder': {
      const dates = DATE_ORDERS.map((order) => question[order]);
      return (
        <ChoiceCard
          label={t('import.questions.dateOrder', { example: question.example })}
          options={DATE_ORDERS.flatMap((value, index) => {
            const date = dates[index];
            const isDistinct = date !== undefined && dates.indexOf(date) === index;
            return isDistinct ? { value, label: formatDate(date, 'medium') } : [];
          })}
          value={answers.dateOrder}
          onChange={(dateOrder) => onAnswer({ dateOrder })}
        />
      );
    }
    case 'durationUnit':
      return (
        <ChoiceCard
          label={t('import.questions.durationUnit', { example: question.example })}
          options={question.options.map(({ unit, seconds }) => ({
            value: unit,
            label: formatDuration(seconds),
          }))}
          value={answers.durationUnit}
          onChange={(durationUnit) => onAnswer({ durationUnit })}
        />
      );
    case 'durationColumn':
      return (
        <ChoiceCard
          label={t('import.questions.durationColumn')}
          options={question.indexes.map((value) => ({ value, label: log.headers[value] ?? '' }))}
          value={answers.columns?.duration}
          onChange={(duration) => onAnswer({ columns: { ...answers.columns, duration } })}
        />
      );
    default:
      // The column and area pickers ask the other questions.
      return null;
  }
}

/** An answered question stays on screen, so that the answer can be changed. */
export function ImportQuestions({ draft, onAnswer }: AnswerProps): ReactNode {
  const [answered, setAnswered] = useState<Question[]>([]);
  const questionsByKind = new Map(
    [...answered, ...draft.log.questions].map((question) => [question.kind, question]),
  );
  const questions = [...questionsByKind.values()];

  return questions.map((question) => (
    <QuestionCard
      key={question.kind}
      question={question}
      draft={draft}
      onAnswer={(changes) => {
        setAnswered(questions);
        onAnswer(changes);
      }}
    />
  ));
}
