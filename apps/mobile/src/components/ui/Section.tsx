import type { ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function Section({ title, description, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="overline" tone="secondary" headingLevel={2}>
        {title}
      </Text>
      {children}
      {description ? (
        <Text variant="small" tone="secondary">
          {description}
        </Text>
      ) : null}
    </Column>
  );
}
