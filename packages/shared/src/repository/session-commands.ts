import { getToday, toTimestamp } from '../dates';
import { computeStreaks, findReachedMilestone, type Milestone } from '../practice';
import type { RecordDraft, Session, SessionInput } from '../records';
import { createRestoredReferenceDrafts } from './references';
import type { Repository } from './repository';
import { updateSettings } from './settings-commands';

export interface SaveResult {
  milestone: Milestone | undefined;
}

function createSessionDraft(repository: Repository, input: SessionInput): RecordDraft {
  const existing = repository.findRecord('session', input.id);
  const createdAt = existing?.createdAt ?? toTimestamp(repository.clock.getTime());
  return { ...input, kind: 'session', deleted: false, createdAt };
}

/** Creates or replaces sessions by id. This is the only write that can reach a milestone. */
export async function saveSessions(
  repository: Repository,
  inputs: readonly SessionInput[],
): Promise<SaveResult> {
  await repository.waitForHistory();
  const today = getToday(repository.clock);
  let previousHistory = repository.getData().history;
  await repository.saveDrafts(() => {
    // Read inside the write queue, so that concurrent saves cannot both claim one milestone.
    previousHistory = repository.getData().history;
    return [
      ...createRestoredReferenceDrafts(repository, inputs),
      ...inputs.map((input) => createSessionDraft(repository, input)),
    ];
  });

  const { history, restDays, settings } = repository.getData();
  const before = computeStreaks(previousHistory, today, restDays);
  const after = computeStreaks(history, today, restDays);
  const milestone = findReachedMilestone(before, after, settings);
  if (milestone) {
    // The sessions are stored, so a failure here must not be reported as a failed save.
    await updateSettings(repository, {
      lastMilestoneShown: milestone,
      lastMilestoneStartDay: after.currentStartDay,
    }).catch(() => undefined);
  }
  return { milestone };
}

/** A tombstone is kept for 90 days, so it drops the notes. */
export function createSessionTombstone(session: Session): RecordDraft {
  return { ...session, notes: '', deleted: true };
}

/** Keep `session` to undo with `restoreSession`. */
export function deleteSession(repository: Repository, session: Session): Promise<void> {
  return repository.saveDrafts(() => [createSessionTombstone(session)]);
}

export function restoreSession(repository: Repository, session: Session): Promise<void> {
  return repository.saveDrafts(() => [
    ...createRestoredReferenceDrafts(repository, [session]),
    { ...session, deleted: false },
  ]);
}
