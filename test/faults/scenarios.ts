import * as app from '@/store';
import { manifestOf } from '../support/bytes';

const LEFT = { a: 'same', 'd/edited': 'before', 'd/e/lost': 'moved', 'd/grown': 'x', empty: '' };
const RIGHT = { a: 'same', 'd/edited': 'after!', 'd/grown': 'xx', empty: '', 'n/added': 'moved' };

const side = (storage, kind, uri, files) =>
  kind === 'folder' ? storage.folder(uri, files) : storage.file(`${uri}.sha256`, manifestOf(files));

const hashing = base => async phone => {
  const { storage } = phone;
  const picks = {
    source: storage.folder('sd/left', LEFT),
    output: storage.file(base ? 'usb/out.sha256' : 'sd/left/d/out.sha256'),
    base: base && storage.file('usb/base.sha256', manifestOf(base))
  };
  await phone.act(app.hashDraftChanged(picks));
  return app.startHash();
};

const comparing = (left, right) => async phone => {
  const { storage, act } = phone;
  await act(
    app.sideChanged({ side: 'left', kind: left, [left]: side(storage, left, 'sd/left', LEFT) })
  );
  await act(
    app.sideChanged({
      side: 'right',
      kind: right,
      [right]: side(storage, right, 'usb/right', RIGHT)
    })
  );
  return app.startCompare();
};

const checking = (kind, backups) => async phone => {
  const original = { kind, [kind]: side(phone.storage, kind, 'sd/left', LEFT) };
  const copies = { 'usb/right': RIGHT, 'ssd/copy': LEFT };
  await phone.act(
    app.backupDraftChanged({
      original,
      backups: backups.map(uri => phone.storage.folder(uri, copies[uri]))
    })
  );
  return app.startBackupCheck();
};

/** Whenever the action opens a picker, the user picks the same thing. */
const picking = (make, scenario) => async phone => {
  const action = await scenario(phone);
  const ref = make(phone.storage);
  return (dispatch, _, { platform }) => {
    platform.documents.picks = [ref];
    return dispatch(action);
  };
};

const newManifest = storage => storage.file('ssd/new.sha256');

const after = (first, next) => async phone =>
  next(await phone.ended(phone.act(await first(phone))));

const withSettings = (settings, scenario) => async phone => {
  phone.storage.file('usb/right/d/Thumbs.db');
  await phone.act(app.settingsChanged(settings));
  return scenario(phone);
};

/** Every kind of job. Each sets up a phone, and gives the action that starts the job. */
export const SCENARIOS = Object.entries({
  hash: hashing(null),
  'hash through crypto-es': withSettings({ accelerated: false }, hashing(null)),
  extend: hashing(RIGHT),
  'folder against folder': comparing('folder', 'folder'),
  'folder against manifest': comparing('folder', 'manifest'),
  'manifest against folder': comparing('manifest', 'folder'),
  'manifest against manifest': comparing('manifest', 'manifest'),
  'ignoring system files': withSettings({ ignoreSystem: true }, comparing('folder', 'folder')),
  'run again': after(comparing('folder', 'folder'), app.runAgain),
  'moved files': after(comparing('folder', 'folder'), app.findMovedFiles),
  verify: after(hashing(null), app.verify),
  'backup check': checking('folder', ['usb/right', 'ssd/copy']),
  'backup check of a manifest': checking('manifest', ['usb/right']),
  'add a backup': picking(
    storage => storage.folder('ssd/copy', LEFT),
    after(checking('folder', ['usb/right']), app.addBackup)
  ),
  'save a check’s manifest': picking(
    newManifest,
    after(checking('folder', ['ssd/copy']), app.saveCheckManifest)
  ),
  'check one file': picking(
    storage => storage.file('sd/a', 'same'.repeat(500)),
    async ({ storage, act }) => {
      await act(
        app.expectedChanged({
          list: storage.file('usb/SUMS', manifestOf({ a: 'same'.repeat(500) }))
        })
      );
      return app.pickFileToCheck();
    }
  ),
  'sort changes': after(comparing('manifest', 'folder'), app.updateManifest),
  'write the new manifest': picking(
    newManifest,
    after(after(comparing('manifest', 'folder'), app.updateManifest), job =>
      app.writeUpdate(job, job.accept)
    )
  )
});

/** All that a user could learn from a job, as it is stored. */
export async function outcomeOf(phone, id) {
  const { state, counts, notices, filesDone, output, findings } = await phone.ended(id);
  const manifest = output && phone.storage.text(output.uri);
  const results = await phone.storedResults(id);
  return {
    state,
    counts,
    notices: notices.map(notice => ({ ...notice, time: undefined })),
    filesDone,
    findings,
    manifest,
    results
  };
}

export const WRITES = ['truncate', 'append', 'cover', 'commit', 'multiSet', 'multiRemove'];
