import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContext, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser'];

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
} satisfies BrowserContextOptions;

function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find(existsSync);
}

/** Selects CHROMIUM_PATH, or else Chromium on PATH, or else the installed Google Chrome. */
export function getLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromium();
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ...extraArguments,
    ],
  };
}

/** Points the app in every page of `context` at `apiUrl`; see dev/app/devUrls.ts. */
export async function setApiUrl(context: BrowserContext, apiUrl: string): Promise<void> {
  await context.addInitScript(`globalThis.dishvaneApiUrl = ${JSON.stringify(apiUrl)};`);
}

/** Stores `token` for the origin of `appUrl`, so that the app's next load is signed in. */
export async function storeToken(page: Page, appUrl: string, token: string): Promise<void> {
  // A static page gives access to the origin's storage without starting the app.
  await page.goto(`${appUrl}/legal.html`);
  await page.evaluate(`localStorage.setItem('dishvane.token', ${JSON.stringify(token)})`);
}
