/** Renders the icon, adaptive icon, splash and notification icon from assets/logo.svg. */
const { readFileSync } = require('node:fs');

const { chromium } = require('@playwright/test');

const { findChromium } = require('../e2e/support/chromium');

const NO_BACKGROUND = '#background { display: none }';

const ICONS = [
  { name: 'icon', size: 1024, css: '' },
  // Android masks an adaptive icon and the splash to a circle two thirds as wide as the image.
  { name: 'icon-foreground', size: 1024, css: `${NO_BACKGROUND} svg { scale: 0.68 }` },
  {
    name: 'icon-notification',
    size: 96,
    css: `${NO_BACKGROUND} svg { scale: 1.3; filter: brightness(0) invert(1) }`,
  },
];

async function generateIcons() {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>svg { position: fixed; inset: 0; width: 100%; height: 100% } ${css}</style>${logo}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

generateIcons();
