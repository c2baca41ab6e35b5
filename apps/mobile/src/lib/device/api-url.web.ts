/** The API server also serves the web app, so both have one origin. */
export function readApiUrl(): string {
  return window.location.origin;
}
