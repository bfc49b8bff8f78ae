/** Renders `assets/icons` from the SVG files in `assets/artwork`, in Chromium. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config';

const BRAND_COLOR = '#17594F';
const BRAND_ACCENT_COLOR = '#F4B63F';

/** Embeds artwork whose view box is 200 units square. The animals' bodies extend below it. */
function embedArtwork(name: string, transform: string): string {
  const svg = readFileSync(`assets/artwork/${name}.svg`, 'utf8');
  return `<g transform="${transform}">${svg.replace('<svg ', '<svg width="200" height="200" overflow="visible" ')}</g>`;
}

/** The drawings below fill a square of 100 units. */
const background = `<rect x="-25" y="-25" width="150" height="150" fill="${BRAND_COLOR}"/>`;
const pets = `
  <path transform="translate(68 22) rotate(14)" d="M0 9C-16-1-7-13 0-5c7-8 16 4 0 14z" fill="${BRAND_ACCENT_COLOR}"/>
  ${embedArtwork('dog', 'translate(-1 15) rotate(-4 37 74) scale(.38)')}
  ${embedArtwork('cat', 'translate(34 32) rotate(6 31 62) scale(.31)')}`;
const paw = embedArtwork('paw', 'scale(.5)');

const ICONS = [
  { name: 'app', size: 1024, viewBox: '0 0 100 100', content: background + pets },
  // A launcher shows the middle two thirds of an adaptive icon.
  { name: 'adaptive-foreground', size: 1024, viewBox: '-25 -25 150 150', content: pets },
  { name: 'adaptive-monochrome', size: 1024, viewBox: '-75 -75 250 250', content: paw },
  { name: 'notification', size: 96, viewBox: '-4 -4 108 108', content: paw },
  {
    name: 'splash',
    size: 768,
    viewBox: '0 0 100 100',
    content: `<clipPath id="disc"><circle cx="50" cy="50" r="50"/></clipPath><g clip-path="url(#disc)">${background}${pets}</g>`,
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const { name, size, viewBox, content } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<svg style="position: fixed; inset: 0" viewBox="${viewBox}">${content}</svg>`);
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
