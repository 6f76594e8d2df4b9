import { utf8ToBytes } from '@noble/hashes/utils';
import { describe, expect, it } from 'vitest';

import { readLog, type ReadLogOptions, readTable } from '.';

async function readCsv(text: string, options: Partial<ReadLogOptions> = {}) {
  const now = Date.parse('2025-06-01T07:00:00Z');
  return readLog(await readTable(utf8ToBytes(text)), {
    timeZone: 'Europe/Berlin',
    now,
    ...options,
  });
}

describe('columns', () => {
  it.each([
    'Title,Duration,Start Date,End Date,Mood,Focus,Notes\nBow,20,2025-05-20 17:00,2025-05-20 17:30,3,3,"slow"',
    'activity name,time started,time ended,comment,categories,duration,duration minutes\nBow,2025-05-20 17:00:00,2025-05-20 17:20:00,slow,Music,0:20:0,20',
    'activity name,time started,time ended,comment\nBow,2025-05-20T15:00:00Z,2025-05-20T15:20:00Z,slow',
    'Description,Duration,Project,Tags,Start date,Start time,Stop date,Stop time\nslow,0:20:00,-,Bow,2025-05-20,17:00:00,2025-05-20,17:20:00',
    'Project,Description,Start Date,Start Time,Duration (h),Duration (decimal)\nBow,slow,05/20/2025,05:00 PM,00:20:00,0.33',
    'Projekt;Beschreibung;Startdatum;Startzeit;Dauer (dezimal);Dauer (h)\nBow;slow;20.05.2025;17:00;0,33;0:20',
    'Jour;Date;Heure;Domaine;Durée en minutes;Remarques\nmardi;20/05/2025;17h;Bow;20;slow',
    'FECHA;HORA DE INICIO;HORA DE FIN;AREA;NOTAS\n20/5/25;17:00;17:20;Bow;slow',
    '日付,開始時刻,練習項目,時間（分）,メモ\n2025/5/20,17:00,Bow,20,slow',
    'Start,Minutes,Area,Notes\n45797.708333,20,Bow,slow',
    'started_at,durationSeconds,category,note\n2025-05-20T17:00+02:00,1200,Bow,slow',
  ])('reads %j', async (text) => {
    expect(await readCsv(text)).toMatchObject({
      sessions: [
        {
          localDate: '2025-05-20',
          startedAt: '2025-05-20T15:00:00.000Z',
          label: 'Bow',
          durationSeconds: 1200,
          notes: 'slow',
        },
      ],
      skipped: [],
      questions: [],
    });
  });

  it('asks for the required columns that it cannot find', async () => {
    expect((await readCsv('A,B\n2025-05-20,20')).questions).toEqual([
      { kind: 'column', role: 'date' },
      { kind: 'column', role: 'duration' },
    ]);
  });

  it('uses a corrected column for that role only', async () => {
    const log = await readCsv('Date,Time\n2025-05-20,0:45', { columns: { duration: 1 } });
    expect(log).toMatchObject({
      columns: { startTime: null },
      sessions: [{ durationSeconds: 2700 }],
    });
  });

  it('ignores a time column that holds only words', async () => {
    const log = await readCsv('Date,Minutes,Time of day\n2025-05-20,20,Morning');
    expect(log.sessions).toMatchObject([{ durationSeconds: 1200 }]);
  });

  it('does not read a column of minutes as piece titles', async () => {
    const log = await readCsv('Date,Piece (min),Total (min)\n2025-05-20,30,60');
    expect(log.sessions).toMatchObject([{ piece: null }]);
  });

  it('asks for an area if a session has no label', async () => {
    expect((await readCsv('Date,Minutes\n2025-05-20,20')).questions).toEqual([{ kind: 'area' }]);
  });
});

describe('cells under a blank header', () => {
  it('continue the note that precedes them', async () => {
    const log = await readCsv('Date,Minutes,Notes,,,\n2025-05-20,20,slow, then fast, then slow,');
    expect(log.sessions).toMatchObject([{ notes: 'slow, then fast, then slow' }]);
  });

  it('are ignored after an empty cell', async () => {
    const log = await readCsv('Date,Minutes,Notes,,\n2025-05-20,20,slow,,Total');
    expect(log.sessions).toMatchObject([{ notes: 'slow' }]);
  });

  it('keep the role that the player assigned', async () => {
    const log = await readCsv('Date,Minutes,Notes,\n2025-05-20,20,slow,Bow', {
      columns: { label: 3 },
    });
    expect(log.sessions).toMatchObject([{ notes: 'slow', label: 'Bow' }]);
  });

  it('make the row malformed if a split note may have shifted other columns', async () => {
    const log = await readCsv('Date,Minutes,Notes,Area,\n2025-05-20,20,slow, then fast,Bow');
    expect(log).toMatchObject({ sessions: [], skipped: [{ reason: 'malformedRow' }] });
  });
});

describe('dates', () => {
  const ambiguousCsv = 'Date,Area,Minutes\n02/05/2025,Bow,20';

  it('asks for an ambiguous order', async () => {
    expect((await readCsv(ambiguousCsv)).questions).toEqual([
      {
        kind: 'dateOrder',
        example: '02/05/2025',
        dayFirst: '2025-05-02',
        monthFirst: '2025-02-05',
      },
    ]);
  });

  it('applies the answer', async () => {
    expect(await readCsv(ambiguousCsv, { dateOrder: 'monthFirst' })).toMatchObject({
      sessions: [{ localDate: '2025-02-05' }],
      questions: [],
    });
  });

  it('takes the order from another row', async () => {
    expect(await readCsv(`${ambiguousCsv}\n02/13/2025,Bow,20`)).toMatchObject({
      sessions: [{ localDate: '2025-02-05' }, { localDate: '2025-02-13' }],
      questions: [],
    });
  });

  it('asks if rows contradict each other', async () => {
    const log = await readCsv(`${ambiguousCsv}\n02/13/2025,Bow,20\n14/02/2025,Bow,20`);
    expect(log.questions).toMatchObject([{ kind: 'dateOrder' }]);
  });

  it('reads a two-digit year first under a Japanese header', async () => {
    expect((await readCsv('日付,分\n25/05/02,20')).sessions).toMatchObject([
      { localDate: '2025-05-02' },
    ]);
  });

  it('offers a two-digit year first if the dates then span fewer days', async () => {
    const log = await readCsv('Date,Area,Minutes\n25-03-02,Bow,20\n25-03-14,Bow,20');
    expect(log.questions).toMatchObject([{ dayFirst: '2002-03-25', yearFirst: '2025-03-02' }]);
  });

  it('reads a two-digit year last without asking if the dates span one year', async () => {
    expect(await readCsv('Date,Area,Minutes\n13.03.25,Bow,20\n14.03.25,Bow,20')).toMatchObject({
      sessions: [{ localDate: '2025-03-13' }, { localDate: '2025-03-14' }],
      questions: [],
    });
  });

  it('skips a mistyped year in a file with its years last', async () => {
    const log = await readCsv(
      'Date,Area,Minutes\n14/03/25,Bow,20\n15/03/2,Bow,20\n16/03/25,Bow,20',
    );
    expect(log).toMatchObject({ skipped: [{ reason: 'invalidDate' }], questions: [] });
  });

  it('reads unpadded dates with the year first', async () => {
    const log = await readCsv('Date,Minutes\n25/3/2,20\n25/3/14,20', { dateOrder: 'yearFirst' });
    expect(log.sessions).toMatchObject([{ localDate: '2025-03-02' }, { localDate: '2025-03-14' }]);
  });

  it('keeps the written date of a time with a local offset', async () => {
    const { sessions } = await readCsv('Start,Minutes\n2025-05-20T06:00+09:00,20');
    expect(sessions[0].localDate).toBe('2025-05-20');
  });

  it('dates a UTC time in the zone of the device', async () => {
    expect((await readCsv('Start,Minutes\n2025-05-20T22:30:00Z,20')).sessions[0].localDate).toBe(
      '2025-05-21',
    );
  });

  it('starts a session without a time at noon, or now if that is earlier', async () => {
    const { sessions } = await readCsv('Date,Minutes\n2025-05-31,20\n2025-06-01,20');
    expect(sessions.map((session) => session.startedAt)).toEqual([
      '2025-05-31T10:00:00.000Z',
      '2025-06-01T07:00:00.000Z',
    ]);
  });
});

describe('durations', () => {
  it.each([
    ['45', 2700],
    ['90', 5400],
    ['2700', 2700],
    ['0.75', 2700],
    ['1:30', 5400],
    ['45:10', 2710],
  ])('infers the unit of %s', async (value, durationSeconds) => {
    expect(await readCsv(`Date,Area,Duration\n2025-05-20,Bow,${value}`)).toMatchObject({
      sessions: [{ durationSeconds }],
      questions: [],
    });
  });

  it('asks for an ambiguous unit', async () => {
    expect((await readCsv('Date,Area,Duration\n2025-05-20,Bow,2')).questions).toEqual([
      {
        kind: 'durationUnit',
        example: '2',
        options: [
          { unit: 'hours', seconds: 7200 },
          { unit: 'minutes', seconds: 120 },
        ],
      },
    ]);
  });

  it.each([
    ['17:02', 120],
    ['19:00', 7200],
  ])('takes the unit of 2 from an end at %s', async (end, durationSeconds) => {
    expect(
      await readCsv(`Date,Area,Duration,Start,End\n2025-05-20,Bow,2,17:00,${end}`),
    ).toMatchObject({ sessions: [{ durationSeconds }], questions: [] });
  });

  it('applies the answer only to the notation in question', async () => {
    const log = await readCsv('Date,Duration\n2025-05-20,5\n2025-05-21,1:30', {
      durationUnit: 'minutes',
    });
    expect(log.sessions.map((session) => session.durationSeconds)).toEqual([300, 5400]);
  });

  it.each(['Hours,Minutes', 'Std.,Min.', '時間,分'])('adds up the columns %s', async (headers) => {
    const log = await readCsv(`Date,${headers}\n2025-05-20,1,30\n2025-05-21,,45\n2025-05-22,2,`);
    expect(log.sessions.map((session) => session.durationSeconds)).toEqual([5400, 2700, 7200]);
  });

  it.each([
    ['1,60', 3600],
    ['0.5,30', 1800],
  ])('counts the equal hours and minutes %s once', async (cells, durationSeconds) => {
    expect(await readCsv(`Date,Area,Hours,Minutes\n2025-05-20,Bow,${cells}`)).toMatchObject({
      sessions: [{ durationSeconds }],
      questions: [],
    });
  });

  const runningTotalCsv =
    'Date,Area,Minutes,Total time\n2025-05-20,Bow,30,30\n2025-05-21,Bow,20,50';

  it('asks which of two differing columns to use', async () => {
    expect((await readCsv(runningTotalCsv)).questions).toEqual([
      { kind: 'durationColumn', indexes: [2, 3] },
    ]);
  });

  it('uses the chosen one of two differing columns', async () => {
    expect(await readCsv(runningTotalCsv, { columns: { duration: 2 } })).toMatchObject({
      sessions: [{ durationSeconds: 1800 }, { durationSeconds: 1200 }],
      questions: [],
    });
  });

  it('offers a fraction of a day for a spreadsheet’s serial value', async () => {
    const log = await readCsv('Date,Area,Duration\n45797,Bow,0.0208333');
    expect(log.questions[0].options).toContainEqual({ unit: 'days', seconds: 1800 });
  });

  it.each([
    'Minutes,Total hours\n2025-05-20,Bow,45,1',
    'Hours,Minutes\n2025-05-20,Bow,1,45\n2025-05-21,Bow,2,90',
    'Time,Total time\n2025-05-20,Bow,45,75',
  ])('asks for the column under %j', async (text) => {
    expect((await readCsv(`Date,Area,${text}`)).questions).toMatchObject([
      { kind: 'durationColumn' },
    ]);
  });

  it.each([
    ['Minutes', '1:30'],
    ['Hours', '0.0208333'],
  ])('asks for the unit of %s written as %s', async (header, value) => {
    const log = await readCsv(`Date,Area,${header}\n2025-05-20,Bow,${value}`);
    expect(log.questions).toMatchObject([{ kind: 'durationUnit' }]);
  });

  it.each(['1.30', '1.3'])('reads %s under an h.mm header as 90 minutes', async (value) => {
    const log = await readCsv(`Date,Duration (h.mm)\n2025-05-20,${value}`);
    expect(log.sessions).toMatchObject([{ durationSeconds: 5400 }]);
  });

  it.each([
    ['4:00,4:45 pm', '14:00'],
    ['4:00 pm,4:45', '14:00'],
    ['12:30,1:15', '10:30'],
    ['11:30 pm,12:15', '21:30'],
  ])('reads the times %s as 45 minutes from %s UTC', async (cells, utcTime) => {
    expect((await readCsv(`Date,Start,End\n2025-05-20,${cells}`)).sessions).toMatchObject([
      { startedAt: `2025-05-20T${utcTime}:00.000Z`, durationSeconds: 2700 },
    ]);
  });

  it.each([
    ['Hours', '0.166666667'],
    ['Duration (mm:ss)', '10:00'],
  ])('reads %s written as %s without asking', async (header, value) => {
    expect(await readCsv(`Date,Area,${header}\n2025-05-20,Bow,${value}`)).toMatchObject({
      sessions: [{ durationSeconds: 600 }],
      questions: [],
    });
  });

  it('reads an end at 24:00', async () => {
    expect((await readCsv('Date,From,To\n2025-05-20,23:30,24:00')).sessions).toMatchObject([
      { durationSeconds: 1800 },
    ]);
  });

  it('measures elapsed time across midnight and a daylight saving change', async () => {
    expect(
      (await readCsv('Date,From,To\n2025-03-29,23:30,03:30')).sessions[0].durationSeconds,
    ).toBe(10_800);
  });
});

describe('skipped rows', () => {
  it.each([
    ['noDate', ',,20,'],
    ['invalidDate', 'Total,,20,'],
    ['invalidTime', '2025-05-20,25:00,20,'],
    ['noDuration', '2025-05-20,,,'],
    ['invalidDuration', '2025-05-20,,long,'],
    ['tooShort', '2025-05-20,,0.9,'],
    ['tooLong', '2025-05-20,,601,'],
    ['future', '2025-06-02,,20,'],
    ['notesTooLong', `2025-05-20,,20,${'a'.repeat(2001)}`],
    ['malformedRow', '2025-05-20,,20,slow, then fast'],
  ])('reports %s with its line', async (reason, row) => {
    expect(await readCsv(`Date,Start,Minutes,Notes\n${row}`)).toMatchObject({
      sessions: [],
      skipped: [{ line: 2, reason }],
    });
  });
});
