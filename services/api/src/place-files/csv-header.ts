import { createNameKey } from '@wayword/contract/text-folding';
import { parse } from 'csv-parse/sync';

/** The index of each column, or -1. */
export interface CsvColumns {
  title: number;
  note: number;
  comment: number;
  link: number;
  lat: number;
  lng: number;
}

export interface CsvHeader {
  lineIndex: number;
  delimiter: string;
  columns: CsvColumns;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_LINES = 30;
const MAX_HEADER_LENGTH = 2_000;
const TAKEOUT_COLUMN_COUNT = 5;

/** In order of preference. */
const COLUMN_NAMES: Record<keyof CsvColumns, string[]> = {
  title: ['title', 'name', 'placename', 'place'],
  note: ['note', 'notes', 'description'],
  comment: ['comment', 'comments', 'usercomment'],
  link: ['url', 'link', 'googlemapsurl', 'website'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
};

/** Google Takeout translates every name in Title, Note, URL, Tags, Comment except URL. */
function applyTakeoutLayout(columns: CsvColumns, keys: string[]): CsvColumns {
  const urlIndex = keys.indexOf('url');
  const firstIndex = keys.findIndex(Boolean);
  if (columns.title !== -1 || urlIndex !== firstIndex + 2) return columns;
  const comment = keys.filter(Boolean).length === TAKEOUT_COLUMN_COUNT ? urlIndex + 2 : -1;
  return { ...columns, title: firstIndex, note: firstIndex + 1, comment };
}

function matchColumns(line: string, delimiter: string): CsvColumns {
  const [cells = []] = parse(line, {
    delimiter,
    relax_quotes: true,
    skip_records_with_error: true,
  });
  const keys = cells.map(createNameKey);
  const findColumn = (names: string[]): number =>
    names.map((name) => keys.indexOf(name)).find((index) => index !== -1) ?? -1;
  const columns = {
    title: findColumn(COLUMN_NAMES.title),
    note: findColumn(COLUMN_NAMES.note),
    comment: findColumn(COLUMN_NAMES.comment),
    link: findColumn(COLUMN_NAMES.link),
    lat: findColumn(COLUMN_NAMES.lat),
    lng: findColumn(COLUMN_NAMES.lng),
  };
  return applyTakeoutLayout(columns, keys);
}

function countMatchedColumns({ columns }: CsvHeader): number {
  return Object.values(columns).filter((index) => index !== -1).length;
}

/** The header is the line, read with the delimiter, that names a title and the most other columns. */
export function findCsvHeader(text: string): CsvHeader | undefined {
  const candidates = text.split('\n', MAX_PREAMBLE_LINES).flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => {
      const columns = matchColumns(line.slice(0, MAX_HEADER_LENGTH), delimiter);
      return { lineIndex, delimiter, columns };
    }),
  );
  return candidates
    .filter(({ columns }) => columns.title !== -1)
    .sort((first, second) => countMatchedColumns(second) - countMatchedColumns(first))[0];
}
