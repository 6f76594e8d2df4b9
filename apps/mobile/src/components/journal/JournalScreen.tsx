import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { prepareSearch, searchSessions } from '@upbow/shared/journal';
import type { Session } from '@upbow/shared/records';
import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Screen } from '@/components/layout';
import { EmptyState, Spinner } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';
import { usePrepareHistory } from '@/hooks/usePrepareHistory';
import { SPACE } from '@/theme';

import { JournalEntry } from './JournalEntry';
import { type Filters, JournalFilters } from './JournalFilters';
import { SearchField } from './SearchField';

/** The search stops at this many matches, and continues as the player scrolls. */
const PAGE_SIZE = 100;

export function JournalScreen(): ReactNode {
  const { t } = useTranslation();
  const data = usePracticeData((allData) => allData);
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({ areaId: null, pieceId: null });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const listRef = useRef<FlashListRef<Session>>(null);
  const sessions = searchSessions(data, { ...filters, text }, limit);
  const isLoading = data.partialHistoryStart !== null;
  const emptyKey = data.history.size === 0 ? 'empty' : 'noMatches';
  const logAction = { label: t('session.log'), onPress: () => router.navigate('/log') };

  usePrepareHistory(prepareSearch);

  function resetList(): void {
    setLimit(PAGE_SIZE);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen kind="stack" title={t('journal.title')} hasOwnScroll>
      <SearchField
        value={text}
        onChange={(newText) => {
          setText(newText);
          resetList();
        }}
      />
      <FlashList
        ref={listRef}
        data={sessions}
        renderItem={({ item, index }) => (
          <JournalEntry
            session={item}
            isFirstOfDay={item.localDate !== sessions[index - 1]?.localDate}
          />
        )}
        onEndReached={() => setLimit(sessions.length + PAGE_SIZE)}
        keyboardShouldPersistTaps="handled"
        // In a browser this would blur the search field whenever the results scroll to the top.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <JournalFilters
            filters={filters}
            onChange={(newFilters) => {
              setFilters(newFilters);
              resetList();
            }}
          />
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={isLoading ? <Spinner /> : null}
        ListEmptyComponent={
          isLoading ? null : (
            <EmptyState
              icon="journal"
              title={t(`journal.${emptyKey}.title`)}
              message={t(`journal.${emptyKey}.message`)}
              action={emptyKey === 'empty' ? logAction : undefined}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.sm },
  // Clears the home indicator and the floating pills.
  list: { paddingBottom: 160 },
});
