import type { Page } from '@playwright/test';

import { clickButton } from './controls';

/** Taps "Choose file" and answers the file picker with a CSV file of `lines`. */
export async function chooseFile(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose file');
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'fall-schedule.csv', mimeType: 'text/csv', buffer });
}
