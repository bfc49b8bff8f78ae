import { readFile } from 'node:fs/promises';

import { test as base, expect, type Page, type TestInfo } from '@playwright/test';

import { createI18n } from '../src/i18n/createI18n';
import { auditScreen } from './audit';

/** 14 June 2026, 10:00 in Chicago. */
const FIXED_TIME = new Date('2026-06-14T15:00:00Z');
const SETTLE_DELAY_MS = 400;

/** Drives the preview. Controls are found by role and accessible name, as a screen reader finds them. */
export class Preview {
  readonly t;
  private hasQueryHang = false;

  constructor(
    readonly page: Page,
    private readonly testInfo: TestInfo,
    locale: string,
  ) {
    this.t = createI18n(locale === 'zh-CN' ? 'zh-Hans' : 'en').t;
  }

  /** Loads `path`. `options` are the URL options in `dev/previewOptions.ts`. */
  async open(path = '/', options = {}) {
    const url = new URL(path, this.testInfo.project.use.baseURL);
    const fontScale = this.testInfo.project.metadata.fontScale ?? 1;
    for (const [name, value] of Object.entries({ fontScale, ...options }))
      url.searchParams.set(name, String(value));
    this.hasQueryHang = url.searchParams.get('faults')?.includes('queryHang') ?? false;
    await this.page.goto(url.href);
    await this.page.getByRole('button').first().waitFor({ timeout: 90_000 });
    if (!url.searchParams.has('faults')) await this.waitUntilLoaded();
  }

  /** Waits until no loading placeholder is visible. */
  async waitUntilLoaded() {
    await expect(this.getControl(this.t('common.loading'), 'progressbar')).toHaveCount(0, {
      timeout: 60_000,
    });
  }

  getControl(name, role = 'button') {
    // Playwright counts the controls of an unfocused tab as visible, although they are inert.
    return this.page
      .getByRole(role, { name, exact: typeof name === 'string' })
      .filter({ visible: true })
      .and(this.page.locator(':not([inert] *)'));
  }

  async tap(name, role = 'button') {
    await this.getControl(name, role).first().click();
  }

  async enterText(label, text) {
    await this.getControl(label, 'textbox').fill(text);
  }

  /** Sets a date (`YYYY-MM-DD`) or time (`HH:mm`) row through its picker. */
  async pickValue(label, value) {
    await this.tap(new RegExp(`^${label}, `));
    await this.page.getByLabel(label, { exact: true }).fill(value);
  }

  /** Taps the button `name` and gives `files` to the file chooser that it opens. */
  async chooseFiles(name, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(name)]);
    await chooser.setFiles(files);
  }

  /** Adds `photoCount` photos from the library. Each is a screenshot of the page. */
  async addPhotos(photoCount) {
    const image = { mimeType: 'image/png', buffer: await this.page.screenshot() };
    const files = Array.from({ length: photoCount }, (_, index) => ({ ...image, name: `${index}.png` }));
    await this.chooseFiles(this.t('common.photos.library'), files);
  }

  /** Taps the button `name` and returns the file that it shares, which the preview downloads. */
  async shareFile(name) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 60_000 }),
      this.tap(name),
    ]);
    return { fileName: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
  }

  async injectFault(fault) {
    this.hasQueryHang ||= fault === 'queryHang';
    await this.page.evaluate((name) => window.previewControls.injectFault(name), fault);
  }

  /** Scrolls the content under the middle of the screen. */
  async scrollBy(distance) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Writes `dist/screenshots/<name>.<variant>.png` and audits the screen's accessibility. */
  async capture(name) {
    const variant = this.testInfo.project.name.replace('screens-', '');
    await this.page.waitForTimeout(SETTLE_DELAY_MS);
    if (!this.hasQueryHang)
      await expect(this.getControl(this.t('common.loading'), 'progressbar')).toHaveCount(0);
    await this.page.waitForFunction(() =>
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
    );
    await this.page.screenshot({ path: `dist/screenshots/${name}.${variant}.png` });
    if (variant === 'light' || variant === 'dark')
      expect.soft(await auditScreen(this.page), name).toEqual([]);
  }
}

async function emulateSafeAreas(page: Page) {
  const isSmallPhone = page.viewportSize().height < 700;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isSmallPhone ? { top: 20 } : { top: 47, bottom: 34 },
  });
}

/** Every test runs offline at a fixed date, and fails on an uncaught error or a console error. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page, context, locale }, runTest, testInfo) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      // The browser itself logs each blocked request.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    await context.route(
      (url) => url.protocol.startsWith('http') && url.hostname !== 'localhost',
      (route) => route.abort(),
    );
    await page.clock.setSystemTime(FIXED_TIME);
    await emulateSafeAreas(page);
    await runTest(new Preview(page, testInfo, locale));
    expect(errors).toEqual([]);
  },
});

export { expect };
