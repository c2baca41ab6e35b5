import { load } from 'cheerio';

/** Parses an HTML response. `text` is what a reader sees, with runs of white space collapsed. */
export async function readPage(pendingResponse: Promise<Response>) {
  const response = await pendingResponse;
  const html = await response.text();
  const select = load(html);
  const text = select('main').text().replace(/\s+/g, ' ');
  return {
    status: response.status,
    headers: response.headers,
    url: response.url,
    html,
    text,
    select,
  };
}

export function openPage(url: string | undefined) {
  return readPage(fetch(url!));
}
