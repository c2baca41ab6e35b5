import { describe, expect, test } from 'vitest';

import { parseCoordinateText } from '@/components/map/coordinate-text';

describe('parseCoordinateText', () => {
  test.each([
    '38.71, -9.13',
    ' 38.71 -9.13 ',
    '(38.71; -9.13)',
    '38,71, -9,13',
    'maps.apple.com/?ll=38.71,-9.13&q=Casa+Azul',
  ])('reads the pin in %j', (text) => {
    expect(parseCoordinateText(text)).toEqual({ lat: 38.71, lng: -9.13 });
  });

  test('reads a longitude of 0', () => {
    expect(parseCoordinateText('51.4779, 0')).toEqual({ lat: 51.4779, lng: 0 });
  });

  test.each(['', 'Lisbon', '38,71', '98.5, 10.2', 'example.com/menu'])(
    'finds no pin in %j',
    (text) => {
      expect(parseCoordinateText(text)).toBeNull();
    },
  );
});
