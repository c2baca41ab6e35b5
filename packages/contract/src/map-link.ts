import { parseCoordinates, type Coordinates } from './coordinates';
import { textLimits } from './limits';
import { sanitizeLine } from './text';

/** What a map link says about its place. At least one of the two is set. */
type MapPlace = { name: string | null; pin: Coordinates | null };

const GOOGLE_HOST = /(^|\.)google(\.[a-z]{2,3}){1,2}$/;
const APPLE_HOST = /^maps\.apple(\.com)?$/;
const SHORT_LINK =
  /^https?:\/\/(maps\.app\.goo\.gl|goo\.gl\/maps|maps\.apple(\.com)?\/p|osm\.org\/go)\//;
const GOOGLE_PLACE_PATH = /^\/maps\/(?:place|search)\/(?!@|data=)([^/]+)/;
const GOOGLE_DATA_PIN = /!3d(-?[\d.]+)!4d(-?[\d.]+)/g;
/** "41.1,-8.6", "loc:41.1, -8.6" or "41.1,-8.6 (Casa Azul)". */
const COORDINATE_QUERY = /^(?:loc:)? ?(-?\d+(?:\.\d+)?) ?, *(-?\d+(?:\.\d+)?) ?(?:\((.*)\))?$/;
/** The label of a dropped pin, such as 41°08'44.2"N, or an id. Neither names a place. */
const UNNAMED_QUERY = /^(\d+°\d+'|place_id:)/;

/** Reads a search term, which is a place's name or a pair of coordinates. */
function parseQuery(query: string | null): MapPlace {
  const text = sanitizeLine(query ?? '', textLimits.title);
  const [, lat, lng, label] = COORDINATE_QUERY.exec(text) ?? [];
  if (lat !== undefined) return { name: label || null, pin: parseCoordinates(lat, lng) };
  return { name: text === '' || UNNAMED_QUERY.test(text) ? null : text, pin: null };
}

function decodePathSegment(segment: string): string {
  const text = segment.replace(/\+/g, ' ');
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function isGoogleMapsUrl({ hostname, pathname, searchParams }: URL): boolean {
  const hasMapsPath = /^\/maps(\/|$)/.test(pathname);
  if (GOOGLE_HOST.test(hostname)) return hasMapsPath || hostname.startsWith('maps.');
  // Only Google Maps writes these, whichever host serves it.
  return hasMapsPath && (searchParams.has('ftid') || pathname.includes('/data=!'));
}

/** The `@lat,lng` path segment and the `ll` parameter are the viewport, so neither is a pin. */
function parseGoogleMapsUrl({ pathname, searchParams }: URL): MapPlace | null {
  if (pathname.startsWith('/maps/dir/')) return null;
  const segment = GOOGLE_PLACE_PATH.exec(pathname)?.[1];
  const place = parseQuery(
    segment ? decodePathSegment(segment) : (searchParams.get('q') ?? searchParams.get('query')),
  );
  // Earlier pairs in `data` belong to places that the sharer viewed before this one.
  const dataPin = Array.from(pathname.matchAll(GOOGLE_DATA_PIN)).pop();
  return { name: place.name, pin: parseCoordinates(dataPin?.[1], dataPin?.[2]) ?? place.pin };
}

function parseAppleMapsUrl({ searchParams }: URL): MapPlace {
  const place = parseQuery(
    searchParams.get('name') ?? searchParams.get('q') ?? searchParams.get('address'),
  );
  const { pin } = parseQuery(searchParams.get('coordinate') ?? searchParams.get('ll'));
  return { name: place.name, pin: pin ?? place.pin };
}

function parseOpenStreetMapUrl({ searchParams }: URL): MapPlace {
  return { name: null, pin: parseCoordinates(searchParams.get('mlat'), searchParams.get('mlon')) };
}

function parseMapUrl(url: URL): MapPlace | null {
  if (isGoogleMapsUrl(url)) return parseGoogleMapsUrl(url);
  return APPLE_HOST.test(url.hostname) ? parseAppleMapsUrl(url) : parseOpenStreetMapUrl(url);
}

/** Reads the place from an absolute Google Maps, Apple Maps or OpenStreetMap link, else null. */
export function parseMapLink(link: string): MapPlace | null {
  const place = parseMapUrl(new URL(link));
  return place?.name || place?.pin ? place : null;
}

/** Whether `link` redirects to a map link, so that only a server can read its place. */
export function isShortMapLink(link: string): boolean {
  return SHORT_LINK.test(link);
}
