import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createSessionInput,
  createTestDevice,
  launchApp,
  listSessions,
  SCALES,
  TECHNIQUE,
} from '../../test';
import { importCsv, IMPORTED_AREA_COLOUR, readCsv } from '../../test/csv';
import { toTimestamp, toWallTime } from '../dates';
import { buildAreaCatalog } from '../practice';
import { type Language, LANGUAGES } from '../records';
import { createArea, type Repository, savePiece, saveSessions, updateArea } from '../repository';
import { countNewSessions, exportSessionsCsv, matchArea, undoImport } from '.';

const HEADER = 'Date,Area,Minutes,Piece\n';
const ROWS = '2026-02-28,Bowing,15,Gavotte\n2026-02-28,Bowing,15,Gavotte\n2026-03-01,Gammes,20,\n';
const CSV = HEADER + ROWS;

function exportCsv(repository: Repository, language: Language = 'en') {
  return exportSessionsCsv(repository.getData(), {
    timeZone: repository.clock.getTimeZone(),
    language,
    getAreaName: (area) => area?.name ?? 'Other',
  });
}

async function launchWithImport() {
  const app = await launchApp();
  return { ...app, receipt: await importCsv(app.repository, CSV) };
}

describe('matchArea', () => {
  it.each([' SCALES ', 'Tonleitern', 'gammes', 'Escalas', '音階'])(
    'matches %j to a default area',
    (label) => {
      expect(matchArea(label, buildAreaCatalog([]))?.id).toBe(SCALES.id);
    },
  );

  it('matches the label that a renamed area was imported under', async () => {
    const { repository } = await launchWithImport();
    const [{ areaId }] = listSessions(repository);
    await updateArea(repository, areaId, { name: 'Kreutzer' });
    expect(matchArea('Bowing', repository.getData().areas)?.id).toBe(areaId);
  });

  it('ignores the translations of a renamed area', () => {
    expect(
      matchArea('Gammes', buildAreaCatalog([{ ...SCALES, name: 'Jazz', nameKey: null }])),
    ).toBeUndefined();
  });
});

describe('importLog', () => {
  it('stores identical rows as separate sessions, in one write', async () => {
    const { repository, storage } = await launchWithImport();
    expect(listSessions(repository)).toHaveLength(3);
    expect(storage.writes).toHaveLength(1);
  });

  it('creates one area without a goal for a new label', async () => {
    const { repository } = await launchWithImport();
    expect(repository.getData().areas.active.slice(4)).toMatchObject([
      { name: 'Bowing', dailyGoalMinutes: 0, colour: IMPORTED_AREA_COLOUR },
    ]);
  });

  it('adds nothing the second time, even with another area mapping', async () => {
    const { repository } = await launchWithImport();
    expect((await importCsv(repository, CSV, TECHNIQUE.id)).sessionCount).toBe(0);
  });

  it('keeps the edits of an imported session', async () => {
    const { repository } = await launchWithImport();
    await saveSessions(repository, [{ ...listSessions(repository)[0], durationSeconds: 600 }]);
    const expected = listSessions(repository);
    await importCsv(repository, CSV);
    expect(listSessions(repository)).toEqual(expected);
  });

  it('counts only the new rows of an overlapping export', async () => {
    const { repository } = await launchWithImport();
    expect(
      countNewSessions(
        repository,
        await readCsv(repository, `${HEADER}2026-03-02,Bowing,15,\n${ROWS}`),
        null,
      ),
    ).toBe(1);
  });

  it('tells apart sessions without a time by their notes', async () => {
    const { repository } = await launchApp();
    await importCsv(repository, 'Date,Area,Minutes,Notes\n2026-03-01,Scales,15,G major');
    await importCsv(
      repository,
      'Date,Area,Minutes,Notes\n2026-03-01,Scales,15,D major\n2026-03-01,Scales,15,G major',
    );
    expect(
      listSessions(repository)
        .map(({ notes }) => notes)
        .sort(),
    ).toEqual(['D major', 'G major']);
  });

  it.each([
    ['another area', [SCALES, TECHNIQUE], 2],
    ['the same area', [SCALES, SCALES], 1],
    ['another area twice', [SCALES, TECHNIQUE, TECHNIQUE], 2],
  ])(
    'stores a row with no time or label once per area, when imported into %s',
    async (_name, areas, sessionCount) => {
      const { repository } = await launchApp();
      for (const { id } of areas) {
        await importCsv(repository, 'Date,Minutes\n2026-03-01,15', id);
      }
      expect(listSessions(repository)).toHaveLength(sessionCount);
    },
  );

  it('recognises a row with no time or label that version 1.0.1 imported', async () => {
    const { repository } = await launchApp();
    const text = 'Date,Minutes\n2026-03-01,15';
    const [{ id }] = (await readCsv(repository, text)).sessions;
    await saveSessions(repository, [createSessionInput('2026-03-01', { id })]);
    expect((await importCsv(repository, text, SCALES.id)).sessionCount).toBe(0);
  });

  it('derives the same ids on a device in another zone', async () => {
    const listIds = ({ records }: Repository) => records.listAllRecords().map(({ id }) => id);
    const { repository } = await launchWithImport();
    const other = await launchApp(createTestDevice('2026-04-01T10:00Z', 'Asia/Tokyo'));
    await importCsv(other.repository, CSV);
    expect(listIds(other.repository)).toEqual(listIds(repository));
  });

  it('records no milestone', async () => {
    const { repository } = await launchApp();
    await importCsv(repository, `${CSV}2026-03-02,Scales,20,`);
    expect(repository.getData().settings.lastMilestoneShown).toBe(0);
  });

  it('changes nothing if the write fails', async () => {
    const { repository, storage } = await launchApp();
    storage.remainingWriteCount = 0;
    await expect(importCsv(repository, CSV)).rejects.toThrow('Disk full');
    expect(repository.records.listAllRecords()).toEqual([]);
  });
});

describe('undoImport', () => {
  it('deletes the imported sessions, areas and pieces', async () => {
    const { repository, receipt } = await launchWithImport();
    await undoImport(repository, receipt);
    expect(repository.records.listAllRecords().filter((record) => !record.deleted)).toEqual([]);
  });

  it('keeps an imported area that another session uses', async () => {
    const { repository, receipt } = await launchWithImport();
    const [{ areaId }] = listSessions(repository);
    await saveSessions(repository, [createSessionInput('2026-03-02', { areaId })]);
    await undoImport(repository, receipt);
    expect(repository.getData().areas.byId.has(areaId)).toBe(true);
  });

  it('allows the same import again', async () => {
    const { repository, receipt } = await launchWithImport();
    await undoImport(repository, receipt);
    expect((await importCsv(repository, CSV)).sessionCount).toBe(3);
  });

  it('keeps a session that was edited after the import, with its area and piece', async () => {
    const { repository, receipt } = await launchWithImport();
    await saveSessions(repository, [{ ...listSessions(repository)[0], notes: 'Edited' }]);
    await undoImport(repository, receipt);
    const liveRecords = repository.records.listAllRecords().filter((record) => !record.deleted);
    expect(liveRecords.map(({ kind }) => kind).sort()).toEqual(['area', 'piece', 'session']);
  });
});

describe('exportSessionsCsv', () => {
  it('writes a byte-order mark, CRLF and the separator of the language', async () => {
    const { repository } = await launchWithImport();
    expect(await exportCsv(repository, 'de')).toMatch(
      /^\ufeff"Date";.*\r\n"2026-02-28";"12:00";"Bowing";"00:15:00";"Gavotte";/,
    );
  });

  it.each(['=1+1', '+1', '-1\nflat', '@home', '\t=1', ' =1', "'tis"])(
    'escapes %j in every text cell',
    async (text) => {
      const { repository } = await launchApp();
      await createArea(repository, 'area', {
        name: text,
        colour: IMPORTED_AREA_COLOUR,
        dailyGoalMinutes: 0,
      });
      await savePiece(repository, 'piece', {
        title: text,
        composer: text,
        status: 'ready',
        targetBpm: null,
      });
      await saveSessions(repository, [
        createSessionInput('2026-03-01', { areaId: 'area', pieceId: 'piece', notes: text }),
      ]);
      const cells = (await exportCsv(repository)).split(',');
      expect(cells.filter((cell) => cell === `"'${text}"`)).toHaveLength(4);
    },
  );

  it('imports a row that was copied to another date as a new session', async () => {
    const { repository } = await launchApp();
    await saveSessions(repository, [createSessionInput('2026-03-01')]);
    await importCsv(
      repository,
      (await exportCsv(repository)).replace('"2026-03-01"', '"2026-02-20"'),
    );
    expect(listSessions(repository).map(({ localDate }) => localDate)).toEqual([
      '2026-02-20',
      '2026-03-01',
    ]);
  });

  it('imports a piece title that was edited in one row as another piece', async () => {
    const text = await exportCsv((await launchWithImport()).repository);
    const { repository } = await launchApp();
    await importCsv(repository, text.replace('Gavotte', 'Chaconne'));
    expect([...repository.getData().pieces.values()].map(({ title }) => title)).toEqual([
      'Chaconne',
      'Gavotte',
    ]);
  });

  it('needs no date order after a spreadsheet has reformatted the dates', async () => {
    const { repository } = await launchApp();
    await saveSessions(repository, [createSessionInput('2026-02-01')]);
    const text = (await exportCsv(repository)).replace('"2026-02-01"', '2/1/2026');
    expect(await readCsv(repository, text)).toMatchObject({
      sessions: [{ localDate: '2026-02-01' }],
      questions: [],
    });
  });

  it('imports back unchanged, and adds nothing on the exporting device', async () => {
    const fragment = fc.constantFrom(
      '"',
      ',',
      ';',
      '\n',
      '\r\n',
      '\r',
      '\t',
      ' ',
      "'",
      '=',
      '-',
      '@',
      '🎻',
      '音階',
      'é',
      '\ufeff',
    );
    const session = fc.record({
      instant: fc.integer({ min: Date.parse('2016-01-01'), max: Date.parse('2026-03-02') }),
      timeZone: fc.constantFrom('Pacific/Kiritimati', 'America/Los_Angeles', 'Europe/Berlin'),
      areaId: fc.constantFrom(SCALES.id, 'area'),
      durationSeconds: fc.integer({ min: 60, max: 36_000 }),
      notes: fc.oneof(fc.string({ unit: fragment }), fc.string({ unit: 'grapheme' })),
      pieceId: fc.constantFrom(null, 'piece'),
      tempoBpm: fc.option(fc.integer({ min: 20, max: 300 })),
      source: fc.constantFrom('timer', 'manual'),
    });
    const listContent = (repository: Repository) =>
      listSessions(repository).map(({ rev, updatedAt, ...content }) => ({
        ...content,
        areaName: repository.getData().areas.byId.get(content.areaId)?.name,
        pieceTitle: repository.getData().pieces.get(content.pieceId ?? '')?.title,
      }));

    const property = fc.asyncProperty(
      fc.array(session, { minLength: 1 }),
      fc.constantFrom(...LANGUAGES),
      async (sessions, language) => {
        const { repository } = await launchApp();
        await createArea(repository, 'area', {
          name: '=Études; "A"',
          colour: IMPORTED_AREA_COLOUR,
          dailyGoalMinutes: 5,
        });
        await savePiece(repository, 'piece', {
          title: "'Spring'",
          composer: '-',
          status: 'ready',
          targetBpm: null,
        });
        await saveSessions(
          repository,
          sessions.map(({ instant, timeZone, ...fields }) =>
            createSessionInput(toWallTime(instant, timeZone).date, {
              ...fields,
              startedAt: toTimestamp(instant),
            }),
          ),
        );
        const text = await exportCsv(repository, language);
        const other = await launchApp(createTestDevice('2026-03-03T10:00Z', 'Asia/Kolkata'));

        await importCsv(other.repository, text);

        expect(listContent(other.repository)).toEqual(listContent(repository));
        expect(countNewSessions(repository, await readCsv(repository, text), null)).toBe(0);
      },
    );
    await fc.assert(property, { seed: 440, numRuns: 100 });
  });
});
