import { type DurationUnit, findUnit } from './duration-cell';
import { METADATA_HEADER } from './export-format';
import { normalizeCell } from './text';

/** The roles that the player can assign to columns. */
export const COLUMN_ROLES = ['date', 'startTime', 'endTime', 'duration', 'label', 'notes'] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Header names in English, German, French, Spanish and Japanese, the most specific first. */
const HEADER_NAMES = {
  date: [
    'start date, date, practice date, session date, date started, date time, date and time, timestamp, day, when',
    'Startdatum, Datum, Übungstag, Tag',
    'date de début, date, jour',
    'fecha de inicio, fecha, día',
    '開始日, 日付, 練習日, 年月日, 日時, 日にち, 日',
  ],
  startTime: [
    'start time, time started, started at, start, started, begin, time of day, from',
    'Startzeit, Beginn, Anfang, Uhrzeit, von',
    'heure de début, début',
    'hora de inicio, inicio, comienzo, desde',
    '開始時刻, 開始時間, 開始日時, 開始, 時刻',
  ],
  endDate: [
    'end date, stop date',
    'Enddatum',
    'date de fin',
    'fecha de finalización, fecha de fin',
    '終了日',
  ],
  endTime: [
    'end time, stop time, time ended, ended at, end, ended, stop, finish, to, until',
    'Endzeit, Ende, bis',
    'heure de fin, fin',
    'hora de finalización, hora de fin, final, hasta',
    '終了時刻, 終了時間, 終了日時, 終了',
  ],
  duration: [
    'duration, practice time, time spent, time practised, time practiced, length, total time',
    'Dauer, Übungszeit, Übezeit, Übungsdauer',
    'durée, temps de pratique, temps de travail',
    'duración, tiempo de práctica, tiempo de estudio',
    '練習時間, 所要時間, 継続時間, 期間, 長さ',
  ],
  /** A start time or a duration, depending on the values. */
  time: ['time', 'Zeit', 'temps, heure', 'tiempo, hora', '時間'],
  label: [
    'area, practice area, activity name, activity, project, category, label, type, task, topic, subject, exercise, what, title, tags',
    'Bereich, Übungsbereich, Aktivität, Tätigkeit, Projekt, Kategorie, Aufgabe, Thema, Übung, Titel',
    'domaine, activité, projet, catégorie, tâche, exercice, titre',
    'área, actividad, proyecto, categoría, tarea, tipo, ejercicio, título',
    '練習項目, 項目, 分野, 練習内容, プロジェクト, カテゴリ, カテゴリー, 活動, タスク, 内容',
  ],
  notes: [
    'notes, note, practice notes, comment, comments, description, remarks, details, memo',
    'Notizen, Notiz, Kommentar, Kommentare, Beschreibung, Bemerkung, Bemerkungen, Anmerkung, Anmerkungen',
    'remarques, remarque, commentaire, commentaires',
    'notas, nota, comentario, comentarios, descripción, observaciones',
    'メモ, ノート, 備考, コメント, 説明',
  ],
  piece: ['piece', 'Stück, Werk', 'morceau, œuvre', 'pieza, obra', '曲, 曲名, 曲目'],
  composer: ['composer', 'Komponist', 'compositeur', 'compositor', '作曲者, 作曲家'],
  tempo: ['tempo, bpm', 'テンポ'],
  metadata: [METADATA_HEADER],
};

export type Field = keyof typeof HEADER_NAMES;

export interface HeaderMatch {
  field: Field;
  /** Among the columns of one field, the lowest rank is preferred. */
  rank: number;
}

const STOP_WORDS = new Set(['de', 'en', 'in', 'of']);
const DURATION_QUALIFIERS = new Set([
  '',
  'practice',
  'practised',
  'practiced',
  'played',
  'total',
  'geubt',
  'pratique',
  'practica',
]);

/** Clockify's "Duration (decimal)" is in hours, rounded, so any other duration is preferred. */
const DECIMAL_PATTERN = /de[cz]imal|小数|10進/;

/** Sorts a header with a unit or a remark after every exact name. */
const QUALIFIED_RANK = 100;
const UNIT_ONLY_RANK = 200;
const ROUNDED_RANK = 300;

const MAX_HEADER_LENGTH = 100;

function splitWords(header: string): string[] {
  return normalizeCell(header.replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2'))
    .split(/[\s_\-./:,()[\]*?"]+/)
    .filter((word) => word !== '' && !STOP_WORDS.has(word));
}

const MATCHES_BY_NAME = new Map<string, HeaderMatch>(
  (Object.keys(HEADER_NAMES) as Field[]).flatMap((field) =>
    HEADER_NAMES[field].flatMap((names) =>
      names.split(', ').map((name, rank) => [splitWords(name).join(''), { field, rank }] as const),
    ),
  ),
);

function findWordUnit(word: string): DurationUnit | undefined {
  return DECIMAL_PATTERN.test(word) ? 'hours' : findUnit(word);
}

export function findHeaderUnit(header: string): DurationUnit | undefined {
  // As a name, 時間 means "time". Only after a name does it mean "hours".
  return splitWords(header.replace(/^時間/, '')).map(findWordUnit).find(Boolean);
}

function removeUnit(header: string): string {
  return splitWords(header.replace(/[([（].*/, ''))
    .filter((word) => !findWordUnit(word))
    .join('');
}

/** Whether the headers differ only in their units, as "Hours" and "Minutes" do. */
export function areHoursAndMinutes(first: string, second: string): boolean {
  return (
    matchHeader(second) !== undefined &&
    findHeaderUnit(second) === 'minutes' &&
    (findHeaderUnit(first) ?? findUnit(first)) === 'hours' &&
    removeUnit(first) === removeUnit(second)
  );
}

export function matchHeader(header: string): HeaderMatch | undefined {
  if (header.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  const exactMatch = MATCHES_BY_NAME.get(splitWords(header).join(''));
  if (exactMatch) {
    return exactMatch;
  }
  const name = removeUnit(header);
  const match = MATCHES_BY_NAME.get(name);
  if (match) {
    const isRounded = DECIMAL_PATTERN.test(normalizeCell(header));
    return { field: match.field, rank: (isRounded ? ROUNDED_RANK : QUALIFIED_RANK) + match.rank };
  }
  return findHeaderUnit(header) && DURATION_QUALIFIERS.has(name)
    ? { field: 'duration', rank: UNIT_ONLY_RANK }
    : undefined;
}
