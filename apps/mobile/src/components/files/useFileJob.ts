import { FileError, type FileFault } from '@upbow/shared/files';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useDevice } from '@/providers';

export interface FileJob {
  isRunning: boolean;
  /** A store, so that progress redraws only its bar. */
  progress: StoreApi<number>;
  fault: FileFault | 'failed' | null;
  runJob: (job: (onProgress: (fraction: number) => void) => Promise<void>) => void;
  /** Refuses a file above `maxBytes` without reading it. Resolves with `null` on cancel. */
  pickBytes: (maxBytes: number) => Promise<{ name: string; bytes: Uint8Array } | null>;
}

/** Tracks one long file operation at a time. */
export function useFileJob(): FileJob {
  const { documents } = useDevice();
  const [progress] = useState(() => createStore(() => 0));
  const [isRunning, setIsRunning] = useState(false);
  const [fault, setFault] = useState<FileJob['fault']>(null);

  return {
    isRunning,
    progress,
    fault,
    runJob(job) {
      if (isRunning) {
        return;
      }
      progress.setState(0);
      setIsRunning(true);
      setFault(null);
      job(progress.setState)
        .catch((error: unknown) => setFault(error instanceof FileError ? error.fault : 'failed'))
        .finally(() => setIsRunning(false));
    },
    async pickBytes(maxBytes) {
      const file = await documents.pickFile();
      if (file && file.byteCount > maxBytes) {
        throw new FileError('tooLarge');
      }
      return file && { name: file.name, bytes: await file.readBytes() };
    },
  };
}
