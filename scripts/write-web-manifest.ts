import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { lightColors } from '@wayword/tokens';

const manifest = {
  id: '/app/',
  name: 'Wayword',
  short_name: 'Wayword',
  description: 'Travel by word of mouth.',
  start_url: '/app/',
  scope: '/app/',
  display: 'standalone',
  background_color: lightColors.page,
  theme_color: lightColors.page,
  icons: [192, 512].flatMap((size) =>
    ['any', 'maskable'].map((purpose) => ({
      src: `icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  ),
  // Lists the installed app in the system's share sheet.
  share_target: {
    action: '/app/save',
    method: 'GET',
    enctype: 'application/x-www-form-urlencoded',
    params: { title: 'title', text: 'text', url: 'url' },
  },
};

export async function writeWebManifest(outputDirectory: string): Promise<void> {
  await writeFile(join(outputDirectory, 'manifest.webmanifest'), JSON.stringify(manifest));
}
