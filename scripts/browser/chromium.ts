import { chromium, type Browser, type Page } from 'playwright-core';

import type { LocalAddresses } from '../../dev/backend/localAddresses';
import { findExecutable, SetupError } from '../../dev/backend/prerequisites';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 45_000;

export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable('chromium');
  if (!executablePath)
    throw new SetupError('chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  });
}

/** Opens the preview in a phone-sized page with empty storage. */
export async function openPreviewPage(
  browser: Browser,
  { host, ports }: LocalAddresses,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(`http://${host}:${ports.app}`);
  return page;
}
