// Uses the web build as a person would. Browser tests, screenshots and benchmarks share it.
/* global window */
const { execSync, spawn } = require('node:child_process');
const { statSync } = require('node:fs');
const { stripVTControlCharacters } = require('node:util');

/** Builds the app, and serves it until `stop` is called. */
exports.serve = () =>
  new Promise((resolve, reject) => {
    execSync('npm run build:web');
    const server = spawn('npm', ['run', '--silent', 'serve'], { detached: true });
    const stop = () => process.kill(-server.pid);
    server.on('exit', () => reject(new Error('`npm run serve` ended early.')));
    server.stdout.on('data', text => {
      const [url] = /http:\S+/.exec(stripVTControlCharacters(String(text))) ?? [];
      if (url) resolve({ url, stop });
    });
  });

/** The labels that the driver itself needs, shaped as in src/lang. */
const ENGLISH = {
  common: { close: 'Close', field: (label, value) => `${label}: ${value}` },
  tabs: { hash: 'Hash', compare: 'Compare' },
  side: { left: 'Left', right: 'Right' },
  kind: { folder: 'Folder', manifest: 'Manifest' },
  hash: {
    pickSource: 'Pick source folder',
    createOutput: 'Create output file',
    start: 'Compute hashes'
  },
  compare: { pick: { left: 'Pick left side', right: 'Pick right side' }, start: 'Compare' }
};

/** Runs in the page. The app would take a quick tap on the spot of the last for half a double tap. */
async function awaitFreshTap(target) {
  if (!window.lastTap) window.addEventListener('pointerup', tap => (window.lastTap = tap), true);
  const { x, y, timeStamp } = (window.lastTap ??= {});
  target.scrollIntoViewIfNeeded();
  const box = target.getBoundingClientRect();
  const near = Math.hypot(box.x + box.width / 2 - x, box.y + box.height / 2 - y) < 48;
  // A target that has just gone may have a successor on the same spot.
  if (near || !target.checkVisibility())
    await new Promise(resolve => setTimeout(resolve, timeStamp + 420 - performance.now()));
}

exports.drive = (page, t = ENGLISH) => {
  // With a listener already in place, no picker can open before `pick` is ready for it.
  page.on('filechooser', () => {});
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const button = name => role('button', name);
  const press = target => target.evaluate(awaitFreshTap).then(() => target.click());
  const tap = name => press(button(name));
  const choose = name => press(role('radio', name));

  async function openTab(name) {
    while (await button(t.common.close).isVisible()) {
      const before = page.url();
      await tap(t.common.close);
      await page.waitForURL(url => url.href !== before);
    }
    await press(role('tab', name));
    // Until the last screen has gone, a name that both have would find its control there.
    await page.getByRole('tab', { name, exact: true, selected: true }).waitFor();
    await page.locator('h1:visible').nth(1).waitFor({ state: 'hidden' });
  }

  async function pick(name, path) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(name)]);
    await chooser.setFiles(path);
  }

  async function pickSides(left, right) {
    await openTab(t.tabs.compare);
    for (const [side, path] of Object.entries({ left, right })) {
      const kind = statSync(path).isDirectory() ? 'folder' : 'manifest';
      await choose(t.common.field(t.side[side], t.kind[kind]));
      await pick(t.compare.pick[side], path);
    }
  }

  async function pickForHash(folder) {
    await openTab(t.tabs.hash);
    await pick(t.hash.pickSource, folder);
    await tap(t.hash.createOutput);
  }

  async function start(name) {
    await tap(name);
    await button(t.common.close).or(page.getByRole('dialog')).waitFor();
  }

  return {
    role,
    button,
    press,
    tap,
    choose,
    openTab,
    pick,
    pickSides,
    pickForHash,
    jobRow: name => page.getByRole('button', { name: new RegExp(`^${name}, `) }),
    status: page.getByRole('status'),
    text: text => page.getByText(text).filter({ visible: true }),
    compare: (left, right) => pickSides(left, right).then(() => start(t.compare.start)),
    hash: folder => pickForHash(folder).then(() => start(t.hash.start))
  };
};
