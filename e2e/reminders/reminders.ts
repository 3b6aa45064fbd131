import type { BrowserContext, Page } from '@playwright/test';
import { format } from 'date-fns/format';

import { saveReview, waitForReview } from '../support/app';
import { button } from '../support/controls';
import { inDays } from '../support/dates';
import type { FileSource } from '../support/files';

export const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });

/** That time of day in India, so many days from today. */
export const momentIn = (days: number, time: string) =>
  new Date(`${format(inDays(days), 'yyyy-MM-dd')}T${time}+05:30`);

/** Answers the open capture sheet with a file, and saves it as proposed. */
export async function fileFromSheet(page: Page, file: FileSource) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Files/).click();
  await (await chooser).setFiles(await file);
  await waitForReview(page);
  return saveReview(page);
}

/** Allows notifications, and lists the title of each that any tab hands to the browser. */
export async function watchNotices(context: BrowserContext) {
  const titles: string[] = [];
  await context.grantPermissions(['notifications']);
  await context.exposeFunction('reportNotice', (title) => titles.push(title));
  await context.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.lastNotice = this;
        window.reportNotice(title);
      }
    };
  });
  return titles;
}

export const clickNotice = (page: Page) =>
  page.evaluate(() => window.lastNotice.dispatchEvent(new Event('click')));
