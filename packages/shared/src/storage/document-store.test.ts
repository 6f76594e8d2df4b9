import { describe, expect, it, vi } from 'vitest';
import * as z from 'zod';

import { createTestDevice } from '../../test/fixtures';
import { DocumentStore } from './document-store';
import { encodeValue } from './stored-value';

const KEY = 'counter';

async function loadDocument(storedValue, { isReadable = true } = {}) {
  const { storage, random } = createTestDevice();
  storage.values.set(KEY, storedValue);
  if (!isReadable) {
    storage.unreadableKeys.add(KEY);
  }
  const onReadFault = vi.fn();
  const document = new DocumentStore(
    { key: KEY, schema: z.number(), defaultValue: 0 },
    { storage, random, onReadFault },
  );
  await document.load();
  return { document, storage, onReadFault };
}

describe('DocumentStore', () => {
  it('applies concurrent updates in order', async () => {
    const { document } = await loadDocument(encodeValue(1));

    await Promise.all([
      document.update((value) => value + 1),
      document.update((value) => value * 10),
    ]);

    expect(document.getValue()).toBe(20);
  });

  it('keeps its value when a write fails', async () => {
    const { document, storage } = await loadDocument(encodeValue(1));
    storage.remainingWriteCount = 0;

    await expect(document.update(() => 2)).rejects.toThrow('Disk full');

    expect(document.getValue()).toBe(1);
  });

  it('reports a damaged value and keeps a copy when replacing it', async () => {
    const { document, storage, onReadFault } = await loadDocument('{"vers');

    await document.update(() => 2);

    expect(onReadFault).toHaveBeenCalledExactlyOnceWith('damaged');
    expect([...storage.values.values()]).toEqual([encodeValue(2), '{"vers']);
  });

  it('does not overwrite a value that it cannot read', async () => {
    const { document, storage } = await loadDocument(encodeValue(1), { isReadable: false });

    await expect(document.update(() => 2)).rejects.toThrow('I/O error');

    expect(storage.writes).toEqual([]);
  });

  it('does not overwrite a value of a newer format version', async () => {
    const { document, storage } = await loadDocument('{"version":2,"data":1}');

    await expect(document.update(() => 2)).rejects.toThrow('newer format version');

    expect(storage.writes).toEqual([]);
  });
});
