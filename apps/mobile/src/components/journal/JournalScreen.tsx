import { FlashList } from '@shopify/flash-list';
import { searchSessions } from '@upbow/shared/journal';
import type { Session } from '@upbow/shared/records';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout';
import { SessionRow } from '@/components/sessions/SessionRow';
import { EmptyState, ListCard, Spinner, TextField } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';
import { SPACE } from '@/theme';

import { type Filters, JournalFilters } from './JournalFilters';

/** The search stops at this many matches, and continues as the player scrolls. */
const PAGE_SIZE = 100;

function renderSession({ item }: { item: Session }): ReactElement {
  return (
    <View style={styles.item}>
      <ListCard>
        <SessionRow session={item} showsDate />
      </ListCard>
    </View>
  );
}

export function JournalScreen(): ReactNode {
  const { t } = useTranslation();
  const data = usePracticeData((allData) => allData);
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({ areaId: null, pieceId: null });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const sessions = searchSessions(data, { ...filters, text }, limit);
  const isLoading = data.partialHistoryStart !== null;
  const emptyKey = data.history.size === 0 ? 'empty' : 'noMatches';

  return (
    <Screen kind="stack" title={t('journal.title')} hasOwnScroll>
      <TextField
        label={t('journal.search')}
        inputMode="search"
        autoCorrect={false}
        value={text}
        onChange={(newText) => {
          setText(newText);
          setLimit(PAGE_SIZE);
        }}
      />
      <FlashList
        data={sessions}
        renderItem={renderSession}
        onEndReached={() => setLimit(sessions.length + PAGE_SIZE)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<JournalFilters filters={filters} onChange={setFilters} />}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={isLoading ? <Spinner /> : null}
        ListEmptyComponent={
          isLoading ? null : (
            <EmptyState
              icon="journal"
              title={t(`journal.${emptyKey}.title`)}
              message={t(`journal.${emptyKey}.message`)}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
  item: { paddingTop: SPACE.sm },
  // Clears the home indicator and the floating pills.
  list: { paddingBottom: 160 },
});
