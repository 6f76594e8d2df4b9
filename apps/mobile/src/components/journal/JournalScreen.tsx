import { prepareSearch } from '@upbow/shared/journal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeferredMount, Screen } from '@/components/layout';
import { usePrepareHistory } from '@/hooks/usePrepareHistory';

import { JournalList } from './JournalList';
import { SearchField } from './SearchField';

export function JournalScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  usePrepareHistory(prepareSearch);

  return (
    <Screen kind="stack" title={t('journal.title')} hasOwnScroll>
      <SearchField onSearch={setSearchText} />
      <DeferredMount>
        <JournalList searchText={searchText} />
      </DeferredMount>
    </Screen>
  );
}
