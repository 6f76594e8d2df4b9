import { utf8ToBytes } from '@noble/hashes/utils';
import { describe, expect, it } from 'vitest';

import { MAX_CSV_BYTES, MAX_CSV_ROWS } from '../files';
import { readTable } from '.';

const readText = (text: string) => readTable(utf8ToBytes(text));

describe('readTable', () => {
  it.each([
    ['semicolons', 'Date;Hours\n2025-05-20;1,5', 2],
    ['tabs', 'Date\tHours\n2025-05-20\t1,5', 2],
    ['CR', 'Date,Hours\r2025-05-20,"1,5"\r', 2],
    ['a byte-order mark and CRLF', '\ufeff"Date",Hours\r\n2025-05-20,"1,5"\r\n', 2],
    ['a title and empty rows', 'Violin, viola, piano\n\nDate;Hours\n;\n2025-05-20;1,5', 5],
  ])('reads a file with %s', async (_name, text, line) => {
    expect(await readText(text)).toEqual({
      headers: ['Date', 'Hours'],
      rows: [{ line, cells: ['2025-05-20', '1,5'], isMalformed: false }],
    });
  });

  it('keeps the first row of a file without headers', async () => {
    expect(await readText('2025-05-20,20')).toMatchObject({
      headers: ['', ''],
      rows: [{ line: 1 }],
    });
  });

  it.each([
    'a "b" c',
    'play "slow"',
    '"slow" first',
    'said "no", twice',
    'the "A"\nthen "D"',
    '12", wide',
  ])('reads the unescaped last cell %j', async (notes) => {
    const { rows } = await readText(
      `Duration,Start Date,Notes\n20,2025-05-20 08:00,"${notes}"\n30,2025-05-21 08:00,""`,
    );
    expect(rows.map(({ cells }) => cells[2])).toEqual([notes, '']);
  });

  it('reads an unescaped last cell that is followed by an empty row', async () => {
    const { rows } = await readText('Date;Notes\r\n2025-05-20;"a "b""\r\n;\r\n2025-05-21;"c"');
    expect(rows).toMatchObject([
      { line: 2, cells: ['2025-05-20', 'a "b"'] },
      { line: 4, cells: ['2025-05-21', 'c'] },
    ]);
  });

  it('marks a row with more values than headers', async () => {
    const { rows } = await readText('Date,Hours\n2025-05-20,1,5\n2025-05-21,1,');
    expect(rows.map((row) => row.isMalformed)).toEqual([true, false]);
  });

  it('marks only the line with an unclosed quote', async () => {
    const { rows } = await readText('Date,Notes\n2025-05-20,"open\n2025-05-21,next');
    expect(rows).toMatchObject([
      { line: 2, isMalformed: true },
      { line: 3, cells: ['2025-05-21', 'next'], isMalformed: false },
    ]);
  });

  it('reads a cell that starts with a quoted word, and the rows after it', async () => {
    const { rows } = await readText(
      'Date,Notes\r\n2025-05-20,"Spring" sonata\r\n\r\n2025-05-21,"a, b"\r\n2025-05-22,c',
    );
    expect(rows.map(({ cells }) => cells[1].trim())).toEqual(['"Spring" sonata', 'a, b', 'c']);
  });

  it('does not merge two rows that end in ditto marks', async () => {
    const { rows } = await readText('Date,Notes\n2025-05-20,"\n2025-05-21,"\n2025-05-22,c');
    expect(rows.map(({ line }) => line)).toEqual([2, 3, 4]);
  });

  it('reads multi-line cells across chunk boundaries', async () => {
    const expected = Array.from({ length: 30_000 }, (_, index) => ({
      line: 2 + 2 * index,
      cells: ['2025-05-20', `${index}\n音階`],
      isMalformed: false,
    }));
    const lines = expected.map(({ cells }) => `${cells[0]},"${cells[1]}"`);
    expect((await readText(['Date,Notes', ...lines].join('\r\n'))).rows).toEqual(expected);
  });

  it.each([
    ['an oversized file', 'tooLarge', new Uint8Array(MAX_CSV_BYTES + 1)],
    [
      'too many rows',
      'tooManyRows',
      utf8ToBytes('Date,Minutes\n' + 'a,1\n'.repeat(MAX_CSV_ROWS + 1)),
    ],
    ['Latin-1', 'notUtf8', Buffer.from('Date,Durée\n2025-05-20,20', 'latin1')],
    ['UTF-16', 'notUtf8', Buffer.from('Date,Minutes\n2025-05-20,20', 'utf16le')],
    ['a workbook', 'spreadsheetFormat', utf8ToBytes('PK\x03\x04content')],
    ['whitespace', 'empty', utf8ToBytes(' \n')],
    ['a header without rows', 'empty', utf8ToBytes('Date,Minutes\n')],
  ])('refuses %s as %s', async (_name, fault, bytes) => {
    await expect(readTable(bytes)).rejects.toMatchObject({ fault });
  });
});
