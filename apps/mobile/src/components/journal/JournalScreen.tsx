import { prepareSearch } from '@upbow/shared/journal';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeferredMount, Screen } from '@/components/layout';
import { usePrepareHistory } from '@/hooks/usePrepareHistory';

import { JournalList } from './JournalList';
import { SearchField } from './SearchField';

export function JournalScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  // Typing never waits for the results of the previous key.
  const searchText = useDeferredValue(text);
  usePrepareHistory(prepareSearch);

  return (
    <Screen kind="stack" title={t('journal.title')} hasOwnScroll>
      <SearchField value={text} onChange={setText} />
      <DeferredMount>
        <JournalList searchText={searchText} />
      </DeferredMount>
    </Screen>
  );
}
