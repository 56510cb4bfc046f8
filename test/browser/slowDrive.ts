import { expect } from '@playwright/test';
import { noise } from '../support/bytes';

/** More clips than lanes, each too large to share a worker's run with another. */
export const clips = () =>
  Object.fromEntries(
    Array.from({ length: 24 }, (_, at) => [`clip${10 + at}.mov`, noise(1_100_000, `${at}`)])
  );

/** Stalls every read from `clip14.mov` on, so that a test can act in the middle of a job. */
export async function stallDrive(page) {
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    const released = new Promise(resolve => (window.releaseDrive = resolve));
    Worker.prototype.postMessage = function (question) {
      if (question.files?.[0].name >= 'clip14.mov') released.then(() => post.call(this, question));
      else post.call(this, question);
    };
  });
  return () => page.evaluate(() => window.releaseDrive());
}

/** A hash job with four of its clips done. */
export async function stalledHash(app, disk, page) {
  const files = clips();
  const card = disk.folder('Card', files);
  const release = await stallDrive(page);
  await app.hash(card);
  await expect(app.text('4 of 24')).toBeVisible();
  return { files, card, release };
}

export async function pausedHash(app, disk, page) {
  const { release, ...job } = await stalledHash(app, disk, page);
  await app.tap('Pause');
  await expect(app.status).toContainText('Pausing…');
  await release();
  await expect(app.status).toContainText('Paused');
  return job;
}
