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
