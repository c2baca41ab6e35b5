import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];
const macOsPaths = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns `CHROMIUM_PATH` or an installed browser. With neither, Playwright uses its own build. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = executableNames.flatMap((name) => directories.map((path) => join(path, name)));
  return process.env.CHROMIUM_PATH || [...candidates, ...macOsPaths].find(existsSync);
}
