import { describe, expect, test } from 'vitest';

import { readPlaceFile } from '../../../services/api/src/place-files/read-place-file';

const PLACE_LINK = 'https://www.google.com/maps/place/Casa+Azul/data=!4m2!3m1!1s0x1:0x2';

function readLines(lines, separator = '\n') {
  return readPlaceFile(Buffer.from(lines.join(separator)));
}

describe('a Google Takeout list', () => {
  const ROW = `Café Azul,"Clams, then cake",${PLACE_LINK},,`;
  const EXPECTED = {
    items: [{ title: 'Café Azul', note: 'Clams, then cake', url: PLACE_LINK }],
    skipped: 0,
    skippedReasons: [],
  };

  test.each([
    ['a description above it', ['Porto, in May', '', 'Title,Note,URL,Tags,Comment', ',,,,', ROW]],
    ['an open quote in the description', ['"Best of', '', 'Title,Note,URL,Tags,Comment', ROW]],
    ['a description that starts like XML', ['<3 Porto', 'Title,Note,URL', ROW]],
    ['a code fence around it', ['```csv', 'Title,Note,URL', ROW, '```']],
    ['a German header', ['Titel,Notiz,URL', ROW]],
    ['a Japanese header', ['タイトル,メモ,URL,タグ,コメント', ROW]],
    ['a repeated header', ['Title,Note,URL', ROW, '', 'Title,Note,URL', '']],
    ['reordered columns', ['URL,Name,Notes', `${PLACE_LINK},Café Azul,"Clams, then cake"`]],
    [
      'spaces after the commas',
      ['Title, Note, URL', `Café Azul, "Clams, then cake", ${PLACE_LINK}`],
    ],
    ['tabs', ['\tTitle\tNote\tURL', `\tCafé Azul\tClams, then cake\t${PLACE_LINK}`]],
  ])('with %s gives only its rows', (_variant, lines) => {
    expect(readLines(lines)).toEqual(EXPECTED);
  });

  test('saved again by a spreadsheet gives the same', () => {
    const lines = [
      '\ufeffPorto, in May;;;;',
      ';;;;',
      'TITLE;note;Url;Tags;Comment',
      `Café Azul;Clams, then cake;${PLACE_LINK};;`,
    ];
    expect(readLines(lines, '\r\n')).toEqual(EXPECTED);
  });

  test('keeps two dropped pins apart, each pinned from its link', () => {
    const { items } = readLines([
      'Title,Note,URL',
      'Dropped pin,,"https://www.google.com/maps/search/41.1456,+-8.6109"',
      'Dropped pin,,"https://www.google.com/maps/search/41.2,+-8.7"',
    ]);
    expect(items).toMatchObject([
      { title: 'Dropped pin', lat: 41.1456, lng: -8.6109 },
      { title: 'Dropped pin', lat: 41.2, lng: -8.7 },
    ]);
  });

  test('joins a row’s note and comment', () => {
    const { items } = readLines(['Titel,Notiz,URL,Tags,Kommentar', 'Casa,Clams,,food,Go at six']);
    expect(items).toEqual([{ title: 'Casa', note: 'Clams\nGo at six' }]);
  });
});

test.each([
  '41.15;-8.61',
  '41,15;-8,61',
  '41.15;−8.61',
  '41.15° N;8.61° W',
  '4.115E+01;-8.61E+00',
  '４１.１５;(8.61)',
  '41.15;8.61-',
])('reads the coordinates %s', (cells) => {
  const { items } = readLines(['Name;Latitude;Longitude', `Casa;${cells}`]);
  expect(items).toEqual([{ title: 'Casa', lat: 41.15, lng: -8.61 }]);
});

test('says how many rows it skipped and why', () => {
  const result = readLines([
    'name,lat,lng,note',
    'Casa,,,',
    'Casa,,,',
    'Far,411,-86,',
    ',,,Nice',
    ',,,Good',
  ]);
  expect(result).toEqual({
    items: [{ title: 'Casa' }],
    skipped: 4,
    skippedReasons: [
      { reason: 'Listed twice in the file', count: 1 },
      { reason: expect.stringContaining('coordinates'), count: 1 },
      { reason: 'No name, link or pin', count: 2 },
    ],
  });
});

test('a link that is not a web address is kept only as text', () => {
  const { items } = readLines(['Title,Note,URL', 'Casa,,javascript:alert(1)']);
  expect(items).toEqual([{ title: 'Casa', note: 'javascript:alert(1)' }]);
});

test('a name longer than a title is kept whole in the note', () => {
  const name = 'a'.repeat(200);
  expect(readLines(['Name', name]).items).toEqual([{ title: `${'a'.repeat(119)}…`, note: name }]);
});

test('a quotation mark that is never closed is refused with its row', () => {
  expect(() => readLines(['Name,Note', 'Casa,', 'Bar,"open', 'Zoo,'])).toThrow(
    'Place 2 in this list',
  );
});
