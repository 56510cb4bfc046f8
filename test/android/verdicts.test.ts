import { verdictOf } from '@/engine';
import { phone } from './harness';
import { actions, jobBecomes, jobs, MANIFEST, SHOOT, startCompare, store, withJobs } from './jobs';

withJobs();

describe('providers', () => {
  test.each([true, false])(
    'pipes with no size are really read (accelerated: %s)',
    async accelerated => {
      store.dispatch(actions.settingsChanged({ accelerated }));
      phone.cloud.stamp = { size: null, modified: null };
      phone.remote.put('Shoot', { ...SHOOT, z: '' });
      await startCompare(phone.card.at('Shoot'), phone.remote.at('Shoot'), phone.cloud);
      await jobBecomes({ state: 'completed', counts: { match: 3, differ: 1, error: 0 } });
    }
  );

  test('a manifest picked through Downloads is left out of its own folder', async () => {
    phone.internal.put('Download/Shoot', { ...SHOOT, 'Shoot.sha256': MANIFEST });
    const folder = phone.internal.at('Download/Shoot');
    await startCompare(folder, folder.children.get('Shoot.sha256'), phone.downloads);
    await jobBecomes({ state: 'completed' });
    expect(verdictOf(jobs()[0])).toBe('identical');
  });

  test('one folder, picked directly and through Downloads, is refused', async () => {
    phone.internal.put('Download/Shoot', SHOOT);
    const folder = phone.internal.at('Download/Shoot');
    await startCompare(folder, folder, phone.downloads);
    await jobBecomes({ state: 'failed', failure: { kind: 'sameSource' } });
  });

  test.each([
    ['the same times', undefined],
    ['no times', { modified: null }],
    ['no sizes', { size: null }]
  ])("a card and another app's view of it, with %s, are not identical", async (_, stamp) => {
    phone.fileManager.stamp = stamp;
    await startCompare(phone.card.at('Shoot'), phone.card.at('Shoot'), phone.fileManager);
    await jobBecomes({ state: 'completed' });
    expect(verdictOf(jobs()[0])).toBe('inconclusive');
  });
});

describe('one folder that another app shows under a name of its own', () => {
  function compareWithView(pipes) {
    Object.assign(phone.fileManager, {
      pipes,
      nameOf: ({ path }) => path === 'Shoot' && 'Starred'
    });
    return startCompare(phone.card.at('Shoot'), phone.card.at('Shoot'), phone.fileManager);
  }

  test('is refused if its files give their paths', async () => {
    await compareWithView(false);
    await jobBecomes({ state: 'failed', failure: { kind: 'sameSource' } });
  });

  test('is not identical if they do not', async () => {
    await compareWithView(true);
    await jobBecomes({ state: 'completed', hostNotices: [{ kind: 'saidDifferentPlaces' }] });
    expect(verdictOf(jobs()[0])).toBe('inconclusive');
  });
});

describe.each([true, false])("the system's cache (accelerated: %s)", accelerated => {
  beforeEach(() => {
    store.dispatch(actions.settingsChanged({ accelerated }));
    for (const volume of [phone.card, phone.usb]) volume.put('Shoot', { ...SHOOT, empty: '' });
  });

  test('does not hide a damaged copy', async () => {
    phone.usb.at('Shoot/a.jpg').damage();
    await startCompare(phone.card.at('Shoot'), phone.usb.at('Shoot'));
    await jobBecomes({ state: 'completed', counts: { match: 4, differ: 1 } });
  });

  test('is ruled out only for the side where that was measured', async () => {
    await startCompare(phone.card.at('Shoot'), phone.usb.at('Shoot'));
    await jobBecomes({
      state: 'completed',
      readings: { left: { fromDrive: false }, right: { fromDrive: true } }
    });
    expect(verdictOf(jobs()[0])).toBe('identical');
  });
});
