import type { RecordKind, RecordOfKind } from '@upbow/shared/records';
import { useLocalSearchParams } from 'expo-router';

import { useStores } from '@/providers';

import { useLastDefined } from './useLastDefined';
import { usePracticeData } from './usePracticeData';

/** Returns the record that the route's `id` names. It stays available if it is deleted later. */
export function useRouteRecord<Kind extends RecordKind>(
  kind: Kind,
): RecordOfKind<Kind> | undefined {
  const { repository } = useStores();
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = usePracticeData(() => repository.findRecord(kind, id));
  return useLastDefined(record?.deleted ? undefined : record);
}
