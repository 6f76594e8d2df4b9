import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { type IconName, IconTile, ListRow } from '@/components/ui';

interface LinkRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  href: Href;
}

export function LinkRow({ icon, href, ...props }: LinkRowProps): ReactNode {
  return (
    <ListRow {...props} leading={<IconTile icon={icon} />} onPress={() => router.navigate(href)} />
  );
}
