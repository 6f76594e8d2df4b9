import type { Session } from '@upbow/shared/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SessionRow } from '@/components/sessions/SessionRow';
import { Column, ListCard, Text } from '@/components/ui';
import { useFormatters } from '@/providers';
import { SPACE } from '@/theme';

interface JournalEntryProps {
  session: Session;
  isFirstOfDay: boolean;
}

export function JournalEntry({ session, isFirstOfDay }: JournalEntryProps): ReactNode {
  const { formatDate } = useFormatters();
  const date = formatDate(session.localDate, 'medium');
  const weekday = formatDate(session.localDate, 'weekday');

  return (
    <Column gap="sm" style={styles.entry}>
      {isFirstOfDay && (
        <Text variant="label" tone="secondary" headingLevel={2} style={styles.heading}>
          {`${date} · ${weekday}`}
        </Text>
      )}
      <ListCard>
        <SessionRow session={session} />
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: SPACE.sm },
  heading: { paddingTop: SPACE.md },
});
