// Uses the web build as a person would. Browser tests, screenshots and benchmarks share it.
const { execSync, spawn } = require('node:child_process');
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

exports.drive = page => {
  // With a listener already in place, no picker can open before `pick` is ready for it.
  page.on('filechooser', () => {});
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const button = name => role('button', name);
  const tap = name => button(name).click();
  const choose = name => role('radio', name).click();

  async function openTab(name) {
    while (await button('Close').isVisible()) {
      const before = page.url();
      await tap('Close');
      await page.waitForURL(url => url.href !== before);
    }
    await role('tab', name).click();
  }

  async function pick(name, path) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(name)]);
    await chooser.setFiles(path);
  }

  /** A path that ends in `.sha256` is picked as a manifest, and any other as a folder. */
  async function pickSides(left, right) {
    await openTab('Compare');
    for (const [side, path] of Object.entries({ Left: left, Right: right })) {
      await choose(`${side}: ${path.endsWith('.sha256') ? 'Manifest' : 'Folder'}`);
      await pick(`Pick ${side.toLowerCase()} side`, path);
    }
  }

  async function pickForHash(folder) {
    await openTab('Hash');
    await pick('Pick source folder', folder);
    await tap('Create output file');
  }

  async function start(name) {
    await tap(name);
    await button('Close').or(page.getByRole('dialog')).waitFor();
  }

  return {
    role,
    button,
    tap,
    choose,
    openTab,
    pick,
    pickSides,
    pickForHash,
    status: page.getByRole('status'),
    text: text => page.getByText(text).filter({ visible: true }),
    compare: (left, right) => pickSides(left, right).then(() => start('Compare')),
    hash: folder => pickForHash(folder).then(() => start('Compute hashes'))
  };
};
