import { COLUMN_ROLES, type Question } from '@upbow/shared/csv';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import { Banner, Button, Card, ChipGroup, Field, Section } from '@/components/ui';
import { useFormatters } from '@/providers';

import type { Answers, ImportDraft } from './useCsvImport';

interface AnswerProps {
  draft: ImportDraft;
  onAnswer: (changes: Answers) => void;
}

function QuestionCard({
  question,
  draft,
  onAnswer,
}: AnswerProps & { question: Question }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  if (question.kind !== 'dateOrder' && question.kind !== 'durationUnit') {
    return null;
  }
  const label = t(`import.questions.${question.kind}`, { example: question.example });
  const options =
    question.kind === 'dateOrder'
      ? (['dayFirst', 'monthFirst'] as const).map((value) => ({
          value,
          label: formatDate(question[value], 'medium'),
        }))
      : question.options.map(({ unit, seconds }) => ({
          value: unit,
          label: formatDuration(seconds),
        }));

  return (
    <Card isTinted>
      <Field label={label}>
        <ChipGroup<string>
          label={label}
          options={options}
          value={draft.answers[question.kind]}
          onChange={(answer) => onAnswer({ [question.kind]: answer })}
        />
      </Field>
    </Card>
  );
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

export function ImportColumns({ draft, onAnswer }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const { headers, columns, questions } = draft.log;
  const missingRoles = questions.flatMap((question) =>
    question.kind === 'column' ? question.role : [],
  );
  const [isOpen, setIsOpen] = useState(missingRoles.length > 0);
  const options = [
    { value: null, label: t('import.noColumn') },
    ...headers.map((header, index) => ({
      value: index,
      label: header || t('import.column', { position: index + 1 }),
    })),
  ];

  if (!isOpen) {
    return (
      <Button
        variant="secondary"
        icon="table"
        label={t('import.correctColumns')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Section title={t('import.columns')}>
      {missingRoles.map((role) => (
        <Banner
          key={role}
          tone="warning"
          message={t('import.questions.column', { role: t(`import.roles.${role}`) })}
        />
      ))}
      <Card>
        {COLUMN_ROLES.map((role) => (
          <SelectField
            key={role}
            label={t(`import.roles.${role}`)}
            options={options}
            value={columns[role]}
            onChange={(index) => onAnswer({ columns: { ...draft.answers.columns, [role]: index } })}
          />
        ))}
      </Card>
    </Section>
  );
}
