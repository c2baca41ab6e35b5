import { parseCoordinates } from '@wayword/contract/coordinates';
import { CsvError, parse } from 'csv-parse/sync';

import { findCsvHeader, type CsvColumns, type CsvHeader } from './csv-header';
import { skipReasons, type PlaceEntry, type SkipReason } from './place-entry';
import { createUnknownFormatError, PlaceFileError } from './place-file-error';

/** "-8.61", "−8,61" or "8.61° W". Degrees stay below 1,000, so a comma is a decimal comma. */
const DEGREES = /^([+−-]?)(\d*[.,]?\d+)°? ?([NESW]?)$/i;
const MAX_DEGREES_LENGTH = 40;

function parseDegrees(text: string): number | null {
  const [, sign = '', digits, hemisphere = ''] = DEGREES.exec(text.slice(0, MAX_DEGREES_LENGTH)) ?? [];
  if (digits === undefined) return null;
  const degrees = Number(digits.replace(',', '.'));
  return /[−SW-]/i.test(sign + hemisphere) ? -degrees : degrees;
}

function readRow(cells: string[], columns: CsvColumns): PlaceEntry | SkipReason {
  const lat = cells[columns.lat]?.trim() ?? '';
  const lng = cells[columns.lng]?.trim() ?? '';
  const pin = parseCoordinates(parseDegrees(lat), parseDegrees(lng));
  // A cell without digits, such as "n/a", only says that there is no pin.
  if (pin === null && /\d/.test(lat + lng)) return skipReasons.badPin;
  const notes = [cells[columns.note], cells[columns.comment]];
  return { title: cells[columns.title], notes, link: cells[columns.link], pin };
}

function parseRows(text: string, { lineIndex, delimiter }: CsvHeader): string[][] {
  // The lines above the header are free text, in which a quote need not be closed.
  const table = text.split('\n').slice(lineIndex).join('\n');
  try {
    return parse(table, {
      delimiter,
      // Trimming would also remove the tabs that delimit empty cells.
      ltrim: delimiter !== '\t',
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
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
  const [headerCells = [], ...rows] = parseRows(text, header);
  // Lists that were pasted together repeat the header.
  const placeRows = rows.filter((cells) => cells.some((cell, index) => cell !== headerCells[index]));
  return placeRows.map((cells) => readRow(cells, header.columns));
}
