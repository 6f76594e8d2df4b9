import {
  countNewSessions,
  importLog,
  type ImportReceipt,
  matchArea,
  type PracticeLog,
  readLog,
  readTable,
  type Table,
  undoImport,
} from '@upbow/shared/csv';
import { MAX_CSV_BYTES } from '@upbow/shared/files';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/providers';
import { getAreaColour } from '@/theme';

import { type FileJob, useFileJob } from './useFileJob';

export type Answers = Omit<Parameters<typeof readLog>[1], 'timeZone' | 'now'>;

export interface ImportDraft {
  fileName: string;
  table: Table;
  answers: Answers;
  log: PracticeLog;
  newSessionCount: number;
}

export interface CsvImport {
  job: FileJob;
  draft: ImportDraft | null;
  receipt: ImportReceipt | null;
  /** Why the draft cannot be imported yet. */
  blocker: 'question' | 'column' | 'area' | 'nothingNew' | null;
  /** `null` creates an area for the label. `undefined` means that the player has yet to choose. */
  getAreaId: (label: string | null) => string | null | undefined;
  chooseArea: (label: string | null, areaId: string | null) => void;
  chooseFile: () => void;
  changeAnswers: (changes: Answers) => void;
  runImport: () => void;
  runUndo: () => void;
}

function findBlocker(
  { log, newSessionCount }: ImportDraft,
  hasFallbackArea: boolean,
): CsvImport['blocker'] {
  if (log.questions.some(({ kind }) => kind === 'column')) {
    return 'column';
  }
  if (log.questions.some(({ kind }) => kind !== 'area')) {
    return 'question';
  }
  if (newSessionCount === 0) {
    return 'nothingNew';
  }
  return !hasFallbackArea && log.labels.some(({ label }) => label === null) ? 'area' : null;
}

export function useCsvImport(): CsvImport {
  const { device, repository, lastImport } = useStores();
  const job = useFileJob();
  const [parsedFile, setParsedFile] = useState<Omit<ImportDraft, 'newSessionCount'> | null>(null);
  const { receipt } = useStore(lastImport);
  const setReceipt = (newReceipt: ImportReceipt | null): void =>
    lastImport.setState({ receipt: newReceipt });
  const [chosenAreaIds, setChosenAreaIds] = useState(new Map<string | null, string | null>());
  const fallbackAreaId = chosenAreaIds.get(null) ?? null;
  const draft = parsedFile && {
    ...parsedFile,
    newSessionCount: countNewSessions(repository, parsedFile.log, fallbackAreaId),
  };

  async function updateDraft(
    source: Pick<ImportDraft, 'fileName' | 'table' | 'answers'>,
  ): Promise<void> {
    const options = {
      ...source.answers,
      timeZone: device.clock.getTimeZone(),
      now: device.clock.getTime(),
    };
    const log = await readLog(source.table, options, job.progress.setState);
    await repository.waitForHistory();
    setParsedFile({ ...source, log });
  }

  function getAreaId(label: string | null): string | null | undefined {
    if (label === null || chosenAreaIds.has(label)) {
      return chosenAreaIds.get(label);
    }
    return matchArea(label, repository.getData().areas)?.id ?? null;
  }

  return {
    job,
    draft,
    receipt,
    getAreaId,
    blocker: draft && findBlocker(draft, chosenAreaIds.has(null)),
    chooseArea: (label, areaId) => setChosenAreaIds(new Map(chosenAreaIds).set(label, areaId)),
    chooseFile: () =>
      job.runJob(async (onProgress) => {
        const file = await job.pickBytes(MAX_CSV_BYTES);
        if (file) {
          const table = await readTable(file.bytes, onProgress);
          setParsedFile(null);
          setReceipt(null);
          setChosenAreaIds(new Map());
          await updateDraft({
            fileName: file.name,
            table,
            answers: {},
          });
        }
      }),
    changeAnswers(changes) {
      if (draft) {
        job.runJob(() => updateDraft({ ...draft, answers: { ...draft.answers, ...changes } }));
      }
    },
    runImport() {
      if (draft) {
        const options = {
          getAreaId: (label: string | null) => getAreaId(label) ?? null,
          getAreaColour,
        };
        job.runJob(async (onProgress) =>
          setReceipt(await importLog(repository, draft.log, options, onProgress)),
        );
      }
    },
    runUndo() {
      if (receipt) {
        job.runJob(() => undoImport(repository, receipt).then(() => setReceipt(null)));
      }
    },
  };
}
