import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { searchSessions } from '@upbow/shared/journal';
import type { Session } from '@upbow/shared/records';
import { router } from 'expo-router';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { EmptyState, Spinner } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';
import { SPACE } from '@/theme';

import { JournalEntry } from './JournalEntry';
import { type Filters, JournalFilters } from './JournalFilters';

/** The search stops at this many matches, and continues as the player scrolls. */
const PAGE_SIZE = 100;

/** FlashList's default on phones. In a browser it would render twice as far. */
const DRAW_DISTANCE = 250;

export function JournalList({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const data = usePracticeData((allData) => allData);
  const [filters, setFilters] = useState<Filters>({ areaId: null, pieceId: null });
  const [paging, setPaging] = useState({ searchText, filters, limit: PAGE_SIZE });
  const listRef = useRef<FlashListRef<Session>>(null);
  const isSameQuery = paging.searchText === searchText && paging.filters === filters;
  const limit = isSameQuery ? paging.limit : PAGE_SIZE;
  const sessions = searchSessions(data, { ...filters, text: searchText }, limit);
  const isLoading = data.partialHistoryStart !== null;
  const emptyKey = data.history.size === 0 ? 'empty' : 'noMatches';
  const logAction = { label: t('session.log'), onPress: () => router.navigate('/log') };

  function loadNextPage(): void {
    if (sessions.length === limit) {
      setPaging({ searchText, filters, limit: limit + PAGE_SIZE });
    }
  }

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, filters]);

  return (
    <FlashList
      ref={listRef}
      data={sessions}
      renderItem={({ item, index }) => (
        <JournalEntry
          session={item}
          isFirstOfDay={item.localDate !== sessions[index - 1]?.localDate}
        />
      )}
      drawDistance={DRAW_DISTANCE}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      // In a browser this would blur the search field whenever the results scroll to the top.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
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
            action={emptyKey === 'empty' ? logAction : undefined}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.sm },
  // Clears the home indicator and the floating pills.
  list: { paddingBottom: 160 },
});
