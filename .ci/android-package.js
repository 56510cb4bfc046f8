// Checks what can be known about the Android package without the Android SDK.
// Usage: node .ci/android-package.js. Needs unzip on PATH.

const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, test } = require('node:test');
const { XML } = require('expo/config-plugins');
const mavenPermissions = require('./android-maven');

const root = path.resolve(__dirname, '..');
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'samesum-android-'));
const app = path.join(scratch, 'android/app');
after(() => fs.rmSync(scratch, { recursive: true }));

const read = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');

function run(cwd, command, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

function autolinking(command) {
  const args = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(run(root, 'npx', ...args));
}

for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
  fs.cpSync(path.join(root, name), path.join(scratch, name), { recursive: true });
}
fs.symlinkSync(path.join(root, 'node_modules'), path.join(scratch, 'node_modules'));
run(scratch, 'npx', 'expo', 'prebuild', '--platform', 'android', '--no-install');

const expoProjects = autolinking('resolve').modules.flatMap(linked => linked.projects ?? []);
const libraries = [
  ...expoProjects,
  ...Object.values(autolinking('react-native-config').dependencies).map(d => d.platforms.android)
].map(project => project.sourceDir);

/** A Gradle project's manifests for one build type, highest priority first. */
const sourceManifests = (project, buildType) =>
  [buildType, 'main']
    .map(sourceSet => path.join(project, 'src', sourceSet, 'AndroidManifest.xml'))
    .filter(file => fs.existsSync(file))
    .map(file => read(file));

const archivedManifests = library =>
  [path.join(library, 'libs'), path.join(library, '../local-maven-repo')]
    .filter(folder => fs.existsSync(folder))
    .flatMap(folder => fs.readdirSync(folder, { recursive: true }).map(f => path.join(folder, f)))
    .filter(file => file.endsWith('.aar'))
    .map(archive => run(root, 'unzip', '-p', archive, 'AndroidManifest.xml'));

async function manifests(buildType) {
  const texts = [
    ...[app, ...libraries].flatMap(project => sourceManifests(project, buildType)),
    ...libraries.flatMap(archivedManifests)
  ];
  return Promise.all(texts.map(async text => (await XML.parseXMLAsync(text)).manifest));
}

const DEPENDENCY =
  /^\s*(?:api|implementation|releaseImplementation|runtimeOnly)\b.*?['"]([\w.-]+):/gm;

const mavenGroups = [app, ...libraries].flatMap(project => {
  const script = fs.readdirSync(project).find(name => name.startsWith('build.gradle'));
  return [...read(project, script).matchAll(DEPENDENCY)].map(([, group]) => group);
});

/** As Android's manifest merger does it: the first manifest to name a permission decides. */
async function permissions(buildType) {
  const mentions = (await manifests(buildType))
    .flatMap(manifest => [manifest['uses-permission'], manifest['uses-permission-sdk-23']])
    .flatMap(elements => elements ?? [])
    .map(({ $ }) => [$['android:name'], $['tools:node'] !== 'remove']);
  const downloaded = mavenGroups.flatMap(group => mavenPermissions[group] ?? []);
  const kept = new Map([...mentions, ...downloaded.map(name => [name, true])].reverse());
  return [...kept.keys()].filter(name => kept.get(name)).sort();
}

test('the JavaScript bundles for Android', () => {
  const output = path.join(scratch, 'export');
  // The Hermes compiler has no build for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  run(root, 'npx', 'expo', 'export', '--platform', 'android', '--output-dir', output, ...flags);
  const bundle = read(
    output,
    JSON.parse(read(output, 'metadata.json')).fileMetadata.android.bundle
  );
  assert.ok(bundle.includes('SamesumNative'), 'The bundle lacks the Android adapters');
  assert.ok(!bundle.includes('webkitdirectory'), 'The bundle holds the browser adapters');
});

test('autolinking finds the local module, and its class exists', () => {
  const project = expoProjects.find(({ name }) => name === 'samesum-native');
  assert.equal(project?.modules.length, 1);
  const parts = project.modules[0].classifier.split('.');
  const source = read(project.sourceDir, 'src/main/java', `${parts.join('/')}.kt`);
  assert.ok(source.includes(`class ${parts.pop()} : Module()`));
  assert.ok(source.startsWith(`package ${parts.join('.')}\n`));
});

test("dataSync replaces the type of Notifee's service", async () => {
  const [ours, notifees] = (await manifests('release'))
    .flatMap(manifest => manifest.application?.[0].service ?? [])
    .filter(({ $ }) => $['android:name'] === 'app.notifee.core.ForegroundService');
  assert.ok(notifees, 'The app and Notifee do not both declare the service');
  assert.equal(ours.$['android:foregroundServiceType'], 'dataSync');
  assert.equal(ours.$['tools:replace'], 'android:foregroundServiceType');
});

test('the permissions of every downloaded library are on record', () => {
  const unknown = mavenGroups.filter(group => !mavenPermissions[group]);
  assert.deepEqual(unknown, []);
});

test('a release has exactly the permissions that docs/android.md justifies', async () => {
  const rows = read(root, 'docs/android.md').matchAll(/^\| `([a-z.]*)([A-Z_]+)` +\| \w/gm);
  const justified = [...rows].map(([, prefix, name]) => (prefix || 'android.permission.') + name);
  assert.deepEqual(await permissions('release'), justified.sort());
});

test('only a debug build can reach the network', async () => {
  assert.ok(!(await permissions('release')).includes('android.permission.INTERNET'));
  assert.ok((await permissions('debug')).includes('android.permission.INTERNET'));
});

test('the package is app.samesum, and stays out of cloud backups', () => {
  assert.match(read(app, 'build.gradle'), /applicationId ['"]app\.samesum['"]/);
  assert.match(read(app, 'src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
});

test("Notifee's core comes from its own package and from nowhere else", () => {
  const binding =
    /^allprojects \{\s+repositories \{\s+exclusiveContent \{[^"]+"\$rootDir\/(.+)"[^']+'app\.notifee'/m;
  const [, repository] = binding.exec(read(app, '../build.gradle')) ?? assert.fail('Not bound');
  assert.ok(fs.existsSync(path.join(app, '..', repository, 'app/notifee/core')));
});

test("Gradle has room for history, Notifee's icon, the DSL that Notifee needs, and no R8", () => {
  const lines = read(app, '../gradle.properties').matchAll(/^([\w.]+)=(.*)$/gm);
  const properties = Object.fromEntries([...lines].map(([, key, value]) => [key, value]));
  assert.ok(Number(properties.AsyncStorage_db_size_in_MB) >= 2048);
  assert.equal(properties['android.enableMinifyInReleaseBuilds'], 'false');
  assert.equal(properties['android.newDsl'], 'false');
  assert.ok(fs.existsSync(path.join(app, 'src/main/res/drawable-xhdpi/notification_icon.png')));
});
