import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Section } from '@/components/ui';

interface ExpandableListProps<Item> {
  title: string;
  items: readonly Item[];
  renderItems: (visibleItems: Item[]) => ReactNode;
}

const INITIAL_COUNT = 6;
const PAGE_SIZE = 50;

/** Shows the first few of what may be thousands of items. */
export function ExpandableList<Item>({
  title,
  items,
  renderItems,
}: ExpandableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [count, setCount] = useState(INITIAL_COUNT);
  return (
    items.length > 0 && (
      <Section title={title}>
        {renderItems(items.slice(0, count))}
        {items.length > count && (
          <Button
            variant="plain"
            label={t('actions.showMore')}
            onPress={() => setCount(count + PAGE_SIZE)}
          />
        )}
      </Section>
    )
  );
}
