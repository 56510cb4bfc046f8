const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap(name => process.env.PATH.split(delimiter).map(folder => join(folder, name)))
  .find(existsSync);
const executablePath = process.env.CHROMIUM ?? onPath;

/** Playwright's launch options for the browser that CHROMIUM names, one on PATH, or Chrome. */
exports.launchOptions = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  // In another locale, Chromium on Linux leaves names with accents out of a picked folder.
  env: { ...process.env, LC_ALL: 'C.UTF-8' }
};
