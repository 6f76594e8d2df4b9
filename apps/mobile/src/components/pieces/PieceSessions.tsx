import { listRecentPieceSessions, type PieceSummary } from '@upbow/shared/pieces';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionList } from '@/components/sessions/SessionRow';
import { Button, Section } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';

const INITIAL_ROW_COUNT = 8;
const PAGE_SIZE = 24;

export function PieceSessions({ piece, sessionCount }: PieceSummary): ReactNode {
  const { t } = useTranslation();
  const history = usePracticeData((data) => data.history);
  const [limit, setLimit] = useState(INITIAL_ROW_COUNT);
  const sessions = listRecentPieceSessions(history, piece.id, limit);

  return (
    <Section title={t('pieces.sessions')}>
      <SessionList sessions={sessions} showsDate hidesPiece />
      {sessionCount > sessions.length && (
        <Button
          variant="plain"
          label={t('actions.showMore')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
