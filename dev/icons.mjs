// Renders every app icon from assets/icons/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.cjs';

const BLUE = '#0069B4';

// `share` is the mark's part of the width. A launcher shows only the middle 61% of an adaptive icon.
const icons = {
  icon: { size: 1024, share: 0.62, ground: BLUE },
  'adaptive-foreground': { size: 1024, share: 0.42 },
  monochrome: { size: 1024, share: 0.42 },
  notification: { size: 96, share: 0.92 },
  splash: { size: 1024, share: 0.72 },
  favicon: { size: 96, share: 0.72, ground: BLUE, corner: 22 }
};

const mark = readFileSync('assets/icons/mark.svg', 'utf8');
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
for (const [name, { size, share, ground = 'none', corner = 0 }] of Object.entries(icons)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh }
      div { background: ${ground}; border-radius: ${corner}% }
      svg { width: ${share * size}px }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
}
await browser.close();
