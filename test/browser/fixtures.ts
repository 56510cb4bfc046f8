import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import axe from 'axe-core';
import { drive } from '../../dev/driver.cjs';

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

function appOn(page) {
  const app = drive(page);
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

    async expectAccessible() {
      await page.evaluate(axe.source);
      const findings = await page.evaluate(async () => {
        await Promise.allSettled(document.getAnimations().map(animation => animation.finished));
        const { violations } = await window.axe.run({ resultTypes: ['violations'] });
        return violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      });
      expect(findings).toEqual([]);
    }
  };
}

export const test = base.extend<{ disk: ReturnType<typeof diskAt>; app: ReturnType<typeof appOn> }>(
  {
    async disk({ browserName }, run) {
      const disk = diskAt(mkdtempSync(join(tmpdir(), `samesum-${browserName}-`)));
      await run(disk);
      disk.remove('');
    },

    /** The open app. Any console error, or request to another origin, fails the test. */
    async app({ page, context, baseURL }, run) {
      const complaints = [];
      context.on(
        'console',
        message => message.type() === 'error' && complaints.push(message.text())
      );
      context.on('weberror', error => complaints.push(error.error().stack));
      context.on('request', request => {
        if (new URL(request.url()).origin !== baseURL) complaints.push(request.url());
      });
      await page.goto('/');
      await run(appOn(page));
      expect(complaints).toEqual([]);
    }
  }
);
