import { parseMapLink } from '@wayword/contract/map-link';
import { describe, expect, test } from 'vitest';

const GOOGLE = 'https://www.google.com';
const PIN = { lat: 41.1, lng: -8.6 };

describe('Google Maps', () => {
  test('takes the pin from the data and not from the viewport', () => {
    const link = `${GOOGLE}/maps/place/Casa+Azul/@41.20,-8.70,12z/data=!8m2!3d41.1456!4d-8.6109`;
    expect(parseMapLink(link)).toEqual({ name: 'Casa Azul', pin: { lat: 41.1456, lng: -8.6109 } });
  });

  test('takes the last of several pins in the data', () => {
    const link = `${GOOGLE}/maps/place/Casa/data=!1m2!8m2!3d40!4d-9!3m5!8m2!3d41.1!4d-8.6`;
    expect(parseMapLink(link).pin).toEqual(PIN);
  });

  test.each([
    [`${GOOGLE}/maps/place/Casa+Azul/@41.20,-8.70,12z`, 'Casa Azul', null],
    [`${GOOGLE}/maps?q=Casa+Azul,+Porto&ftid=0x1:0x2`, 'Casa Azul, Porto', null],
    [`${GOOGLE}/maps/search/41.1,+-8.6`, null, PIN],
    [`${GOOGLE}/maps/search/?api=1&query=41.1%2C-8.6`, null, PIN],
    [`${GOOGLE}/maps/place/41%C2%B006'00.0%22N/data=!3d41.1!4d-8.6`, null, PIN],
    [`${GOOGLE}/maps/place/100%+Vegan`, '100% Vegan', null],
    ['https://www.google.co.jp/maps/place/%E4%B8%80%E8%98%AD+%2B', '一蘭 +', null],
    ['http://maps.google.com/?q=41.1,-8.6+(Casa+Azul)', 'Casa Azul', PIN],
    ['http://maps.google.com/?q=51.4779,0', null, { lat: 51.4779, lng: 0 }],
  ])('reads %s', (link, name, pin) => {
    expect(parseMapLink(link)).toEqual({ name, pin });
  });
});

test.each([
  ['https://maps.apple.com/place?coordinate=41.1,-8.6&name=Casa+Azul', 'Casa Azul', PIN],
  ['https://maps.apple.com/?ll=41.1,-8.6&q=Casa+Azul', 'Casa Azul', PIN],
  ['https://maps.apple.com/?sll=41.1,-8.6&q=Casa+Azul', 'Casa Azul', null],
  ['https://www.openstreetmap.org/?mlat=41.1&mlon=-8.6#map=17/40/-9', null, PIN],
])('reads %s', (link, name, pin) => {
  expect(parseMapLink(link)).toEqual({ name, pin });
});

test.each([
  `${GOOGLE}/maps/@41.20,-8.70,12z`,
  `${GOOGLE}/maps/dir/Porto/Braga/data=!3d41.1!4d-8.6`,
  `${GOOGLE}/maps?q=91,0`,
  `${GOOGLE}/maps?cid=123`,
  `${GOOGLE}/search?q=Casa+Azul`,
  'https://shop.example/maps?q=Porto',
  'https://www.openstreetmap.org/?mlat=&mlon=',
])('finds no place in %s', (link) => {
  expect(parseMapLink(link)).toBeNull();
});

test('a name is cut to the title limit and loses characters that cannot be stored', () => {
  const { name } = parseMapLink(`${GOOGLE}/maps/place/%00${'a'.repeat(200)}`);
  expect(name).toBe(`${'a'.repeat(119)}…`);
});
