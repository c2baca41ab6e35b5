import { parseCoordinates } from '@wayword/contract/coordinates';
import { CsvError, parse } from 'csv-parse/sync';

import { findCsvHeader, type CsvColumns, type CsvHeader } from './csv-header';
import { skipReasons, type PlaceEntry, type SkipReason } from './place-entry';
import {
  assertEntryCount,
  createUnknownFormatError,
  MAX_ENTRIES,
  PlaceFileError,
} from './place-file-error';

const MAX_DEGREES_LENGTH = 100;
/** Unsigned decimal degrees, among marks for their sign: "−8,61", "(8.61)" or "8.61° W". */
const DEGREES = /^[(+−NESW -]{0,2}(\d{0,3}[.,]?\d+(?:e[+-]?\d+)?)[)°NESW -]{0,3}$/i;
const NEGATIVE_MARK = /^[(−-]|[SW]|-$/i;
/** A spreadsheet can save a million of these, which must not count toward the limit. */
const EMPTY_ROWS = /^[ ,;|\t]+$/gm;

/** Degrees stay below 1,000, so a comma can only be a decimal comma. */
function parseDegrees(text: string): number | null {
  const digits = DEGREES.exec(text)?.[1];
  if (digits === undefined) return null;
  const degrees = Number(digits.replace(',', '.'));
  return NEGATIVE_MARK.test(text) ? -degrees : degrees;
}

/** NFKC converts full-width digits. */
function normalizeDegrees(cell = ''): string {
  return cell.trim().slice(0, MAX_DEGREES_LENGTH).normalize('NFKC');
}

function readRow(cells: string[], columns: CsvColumns): PlaceEntry | SkipReason {
  const lat = normalizeDegrees(cells[columns.lat]);
  const lng = normalizeDegrees(cells[columns.lng]);
  const pin = parseCoordinates(parseDegrees(lat), parseDegrees(lng));
  // A cell without digits, such as "n/a", only says that there is no pin.
  if (pin === null && /\d/.test(lat + lng)) return skipReasons.badPin;
  const notes = [cells[columns.note], cells[columns.comment]];
  return { title: cells[columns.title], notes, link: cells[columns.link], pin };
}

function parseRows(text: string, { lineIndex, delimiter }: CsvHeader): string[][] {
  // The lines above the header are free text, in which a quote need not be closed.
  const table = text.split('\n').slice(lineIndex).join('\n').replace(EMPTY_ROWS, '');
  try {
    return parse(table, {
      delimiter,
      // Trimming would also remove the tabs that delimit empty cells.
      ltrim: delimiter !== '\t',
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      to: MAX_ENTRIES + 1,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new PlaceFileError(
      `Place ${error.records} in this list has a quotation mark that is never closed. Close it, or export the list again.`,
    );
  }
}

export function readCsv(fileText: string): (PlaceEntry | SkipReason)[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findCsvHeader(text);
  if (!header) throw createUnknownFormatError();
  const records = parseRows(text, header);
  assertEntryCount(records.length);
  const [headerCells = [], ...rows] = records;
  // Lists that were pasted together repeat the header.
  const placeRows = rows.filter((cells) =>
    cells.some((cell, index) => cell !== '' && cell !== headerCells[index]),
  );
  return placeRows.map((cells) => readRow(cells, header.columns));
}
