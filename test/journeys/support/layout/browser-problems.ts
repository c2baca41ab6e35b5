import type { Page } from '@playwright/test';

/** Welcome loads this document from each sign-in provider that the operator has configured. */
const PROVIDER_DISCOVERY_PATH = '/.well-known/openid-configuration';

/** Returns a live list of console errors, uncaught errors and requests that leave `serverUrl`. */
export function recordBrowserProblems(page: Page, serverUrl: string) {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`${page.url()} threw: ${error.message}`));
  page.on('console', (message) => {
    const { url } = message.location();
    // Chromium logs the status of the document itself, which is 404 for the error page.
    const isDocumentStatus = url === page.url() && message.text().includes('status of 404');
    if (message.type() === 'error' && !isDocumentStatus) {
      problems.push(`${page.url()} logged: ${message.text()} (${url})`);
    }
  });
  page.on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin !== serverUrl && pathname !== PROVIDER_DISCOVERY_PATH) {
      problems.push(`${page.url()} requested ${request.url()}`);
    }
  });
  return problems;
}
