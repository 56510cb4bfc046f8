import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { drive } from '../../dev/driver.cjs';
import { screenWords, type ScreenWords } from '../../src/lang/screens';
import { emulatePhone, layoutFaults, type CUT_OUT } from './smallPhone';

export { expect };

const NO_COUNTS = { Matching: 0, 'Left only': 0, 'Right only': 0, Different: 0, Errors: 0 };

function diskAt(root) {
  function file(path, content) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), content);
    return join(root, path);
  }
  function folder(name, files) {
    for (const [path, content] of Object.entries(files)) file(join(name, path), content);
    return join(root, name);
  }
  return {
    file,
    folder,
    remove: path => rmSync(join(root, path), { recursive: true, force: true })
  };
}

const settle = page =>
  page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations < Infinity)
        .map(({ finished }) => finished)
    ).then(() => new Promise(requestAnimationFrame))
  );

function appOn(page, t, insets) {
  const app = drive(page, t);
  return {
    ...app,

    /** The file that `act` makes the browser save. */
    async saved(act) {
      const [download] = await Promise.all([page.waitForEvent('download'), act()]);
      return {
        name: download.suggestedFilename(),
        text: readFileSync(await download.path(), 'utf8')
      };
    },

    async pickAgain(...folders) {
      for (const folder of folders) {
        await expect(page.getByRole('dialog')).toContainText(`“${basename(folder)}”`);
        await app.pick('Pick', folder);
      }
    },

    async expectResult(headline, counts) {
      await expect(app.status.getByText(headline, { exact: true })).toBeVisible();
      for (const [label, count] of Object.entries({ ...NO_COUNTS, ...counts })) {
        await expect(app.role('radio', `${label} ${count}`)).toBeVisible();
      }
    },

    /** Checks the layout. With SHOTS set to a folder, also saves a picture there to look at. */
    async expectFits(name) {
      await settle(page);
      const picture = `${test.info().titlePath[1]} - ${name}.png`;
      if (process.env.SHOTS) await page.screenshot({ path: join(process.env.SHOTS, picture) });
      expect.soft(await page.evaluate(layoutFaults, insets), name).toEqual([]);
    },

    async expectAccessible() {
      await settle(page);
      await page.evaluate(axe.source);
      const findings = await page.evaluate(async () => {
        const { violations } = await window.axe.run({ resultTypes: ['violations'] });
        return violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      });
      expect(findings).toEqual([]);
    }
  };
}

interface Fixtures {
  textScale: number;
  insets: typeof CUT_OUT;
  /** The app's words, in the language of the test's locale. */
  t: ScreenWords;
  disk: ReturnType<typeof diskAt>;
  app: ReturnType<typeof appOn>;
}

export const test = base.extend<Fixtures>({
  textScale: [1, { option: true }],
  insets: [{ top: 0, bottom: 0, left: 0, right: 0 }, { option: true }],
  t: ({ locale }, run) => run(screenWords[locale.slice(0, 2)]),

  async disk({ browserName }, run) {
    const disk = diskAt(mkdtempSync(join(tmpdir(), `samesum-${browserName}-`)));
    await run(disk);
    disk.remove('');
  },

  /** The open app. Any console error, or request to another origin, fails the test. */
  async app({ page, context, baseURL, t, textScale, insets }, run) {
    const complaints = [];
    context.on('console', message => message.type() === 'error' && complaints.push(message.text()));
    context.on('weberror', error => complaints.push(error.error().stack));
    context.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) complaints.push(request.url());
    });
    await emulatePhone(page, textScale, insets);
    await page.goto('/');
    await run(appOn(page, t, insets));
    expect(complaints).toEqual([]);
  }
});
