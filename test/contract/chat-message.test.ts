import { parseChatMessage } from '@wayword/contract/chat-message';
import { expect, test } from 'vitest';

const LINK = 'https://casa.example/menu';

function parseTitles(text) {
  return parseChatMessage(text).tips.map((tip) => tip.title);
}

test('each line with words becomes a tip', () => {
  expect(parseTitles('Casa Azul\r\n\r\n-----\n🙂\nTile museum')).toEqual([
    'Casa Azul',
    'Tile museum',
  ]);
});

test.each([
  '- ',
  '-',
  '* ',
  '• ',
  '1. ',
  '1.',
  '12) ',
  '(3) ',
  '4 - ',
  'b) ',
  '2️⃣ ',
  '- [ ] ',
  '📍',
])('drops the list mark "%s"', (mark) => {
  expect(parseTitles(`${mark}Casa Azul`)).toEqual(['Casa Azul']);
});

test.each(['28 tram', '1.5 km of beach', '7-Eleven', '10:30 ferry', '100 Maneiras'])(
  'keeps the number that starts "%s"',
  (line) => {
    expect(parseTitles(line)).toEqual([line]);
  },
);

test.each(['Casa Azul - go at six', 'Casa Azul: go at six', '*Casa Azul* — go at six'])(
  'splits "%s" into a place and a note',
  (line) => {
    expect(parseChatMessage(line).tips).toEqual([
      { title: 'Casa Azul', note: 'go at six', url: null },
    ]);
  },
);

test.each([`Casa Azul ${LINK}`, `Casa Azul: ${LINK}.`, `Casa Azul:\n${LINK}`])(
  'keeps the link of %j',
  (text) => {
    expect(parseChatMessage(text).tips).toEqual([{ title: 'Casa Azul', note: '', url: LINK }]);
  },
);

test('a second link under a line is a tip of its own', () => {
  const { tips } = parseChatMessage(`Casa Azul\n${LINK}\nhttps://other.example/`);
  expect(tips.map((tip) => tip.url)).toEqual([LINK, 'https://other.example/']);
});

test('a map link without words is named after its place', () => {
  expect(parseTitles('https://maps.apple.com/?ll=41.1,-8.6&q=Casa+Azul')).toEqual(['Casa Azul']);
});

test('a line longer than a title is kept whole in the note', () => {
  const line = 'walk down to the river and '.repeat(6).trim();
  const [tip] = parseChatMessage(line).tips;
  expect(tip.title).toHaveLength(120);
  expect(tip.note).toBe(line);
});

test('reads the sender from copied messages and drops their timestamps', () => {
  const message = parseChatMessage(
    '[03/05/2027, 14:02:11] Marta: Casa Azul\n[2:03 PM, 5/3/2027] Marta: - Tile museum',
  );
  expect(message.senderName).toBe('Marta');
  expect(message.tips.map((tip) => tip.title)).toEqual(['Casa Azul', 'Tile museum']);
});
