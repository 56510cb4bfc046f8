// Takes the pictures in docs/screenshots from the web build, on the sample folders.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.cjs';
import { drive, serve } from './driver.cjs';

const samples = mkdtempSync(join(tmpdir(), 'samesum-'));
const sample = (...path) => join(samples, ...path);
execFileSync(process.execPath, ['dev/samples.mjs', samples]);

// Sparse files take no room, and make a job long enough to be caught under way.
mkdirSync(sample('Interviews/DCIM/101CANON'), { recursive: true });
for (let clip = 2201; clip <= 2240; clip++) {
  const file = sample('Interviews/DCIM/101CANON', `MVI_${clip}.MP4`);
  writeFileSync(file, '');
  truncateSync(file, 153e6);
}

const server = await serve();
const browser = await chromium.launch(launchOptions);
try {
  const page = await browser.newPage({
    viewport: { width: 390, height: 860 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB'
  });
  const app = drive(page);
  async function shoot(name, shown) {
    await shown.waitFor();
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  async function checkBackups(...backups) {
    await app.openTab('Compare');
    await app.tap(/^Check a backup/);
    await app.pick('Pick the original', sample('Iceland'));
    for (const backup of backups) await app.pick('Add a backup', sample(backup));
    await app.tap('Check');
    await app.tap('Yes, separate drives');
  }

  await page.goto(server.url);
  await app.pickSides(sample('Iceland'), sample('Backup'));
  await shoot('compare', app.text(/^Backup$/));
  await app.tap('Compare');
  await shoot('results', app.button('waterfall.MP4, Right only'));
  await app.tap('IMG_0412.CR3, Different');
  await shoot('file', app.button('Copy path'));
  await checkBackups('Shoots', 'Photo library');
  await shoot('backup', app.button(/^MVI_2206/));

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.compare(sample('Iceland'), sample('Archive'));
  await shoot('identical', app.text('No differences.'));
  await app.hash(sample('Interviews'));
  await shoot('progress', app.text(/^[5-9]\d%$/));
} finally {
  await browser.close();
  server.stop();
  rmSync(samples, { recursive: true });
}
