import { COLUMN_ROLES } from '@upbow/shared/csv';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import { Banner, Button, Card, Section } from '@/components/ui';

import type { AnswerProps } from './ImportQuestions';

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
