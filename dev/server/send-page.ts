import type { ServerResponse } from 'node:http';
import { fileURLToPath } from 'node:url';

import { lightColors } from '@wayword/tokens';
import { Eta } from 'eta';

const eta = new Eta({ views: fileURLToPath(new URL('./templates', import.meta.url)) });

export function sendPage(response: ServerResponse, templateName: string, data: object): void {
  response
    .setHeader('content-type', 'text/html; charset=utf-8')
    .end(eta.render(templateName, { ...data, colors: lightColors }));
}
