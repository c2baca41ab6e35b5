import { describe, expect, test } from 'vitest';

import { findBoundingRegion, fitRegion } from '@/components/map/map-region';

describe('findBoundingRegion', () => {
  test('spans 0.2° for two pins on either side of the antimeridian', () => {
    const region = findBoundingRegion([
      { lat: -16.8, lng: 179.9 },
      { lat: -16.7, lng: -179.9 },
    ]);

    expect(region.lngSpan).toBeCloseTo(0.2);
    expect(Math.abs(region.lng)).toBeCloseTo(180);
  });

  test('centers between two pins on either side of the prime meridian', () => {
    const region = findBoundingRegion([
      { lat: 51, lng: -1 },
      { lat: 53, lng: 3 },
    ]);

    expect(region).toEqual({ lat: 52, lng: 1, latSpan: 2, lngSpan: 4 });
  });
});

describe('fitRegion', () => {
  test('opens close to a single pin at longitude 0', () => {
    expect(fitRegion([{ lat: 51.4779, lng: 0 }])).toEqual({
      lat: 51.4779,
      lng: 0,
      latSpan: 0.01,
      lngSpan: 0.01,
    });
  });

  test('opens on the world without pins', () => {
    expect(fitRegion([]).lngSpan).toBeGreaterThan(100);
  });
});
