import { DEFAULT_AREAS, INITIAL_METADATA, type Settings, toSettingFields } from '../records';
import type { Repository } from './repository';

export function updateSettings(repository: Repository, changes: Partial<Settings>): Promise<void> {
  return repository.saveDrafts(() => toSettingFields(changes));
}

/** Creates the default areas and the initial settings. Records that already exist are kept. */
export function completeOnboarding(
  repository: Repository,
  choices: Partial<Settings>,
): Promise<void> {
  const settings = toSettingFields(choices).map((fields) => ({ ...fields, ...INITIAL_METADATA }));
  return repository.records.write(() => ({
    upserts: [...DEFAULT_AREAS, ...settings].filter(({ id }) => !repository.records.getRecord(id)),
  }));
}
