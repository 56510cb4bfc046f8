import type { SideName } from '@/types';
import { formats } from '../common/format';
import { backup } from './backup';
import { report } from './report';

const { count, number } = formats.en;

/** The words that screens, reports, notifications and the command share. */
export const results = {
  type: {
    hash: 'Hash',
    compare: 'Compare',
    backup: 'Backup check',
    update: 'Manifest update',
    file: 'File check'
  },
  side: { left: 'Left', right: 'Right' },
  kind: { folder: 'Folder', manifest: 'Manifest' },
  emptyFolder: 'Empty folder',
  status: {
    match: 'Matching',
    leftOnly: 'Left only',
    rightOnly: 'Right only',
    differ: 'Different',
    error: 'Error'
  },
  /** Beside a number of results. */
  total: {
    match: 'Matching',
    leftOnly: 'Left only',
    rightOnly: 'Right only',
    differ: 'Different',
    error: 'Errors'
  },
  state: {
    queued: 'Queued',
    pausing: 'Pausing…',
    cancelling: 'Cancelling…',
    paused: 'Paused',
    completed: 'Completed',
    cancelled: 'Cancelled',
    failed: 'Failed'
  },
  running: {
    hash: 'Hashing',
    compare: 'Comparing',
    backup: 'Checking',
    update: 'Updating',
    file: 'Checking'
  },
  action: { pause: 'Pause', resume: 'Resume', cancel: 'Cancel' },
  both: (left: string, right: string) => `${left} and ${right}`,
  verdict: {
    identical: 'Identical',
    unchangedSince: (date: string) => `Unchanged since ${date}`,
    leftOut: (n: number) => `${count(n, 'item', 'items')} left out`,
    differences: (n: number) => count(n, 'difference', 'differences'),
    errors: (n: number) => count(n, 'error', 'errors'),
    suspects: (n: number) => count(n, 'suspect', 'suspects'),
    skipped: (n: number) => `${number(n)} skipped`,
    gone: (n: number) => `${number(n)} gone`,
    nothingCompared: 'Nothing to compare',
    unproven: 'Not proven',
    incomplete: 'Incomplete'
  },
  backup,
  /** By the side whose content the other lacks. */
  noCopy: {
    left: 'No copy on the right',
    right: 'No copy on the left',
    both: 'Neither version has a copy'
  },
  update: {
    changes: (n: number) => (n === 0 ? 'No changes' : count(n, 'change', 'changes')),
    mayBeDamaged: (n: number) => `${count(n, 'file', 'files')} may be damaged`,
    written: 'Manifest updated',
    left: (n: number) => `${count(n, 'change', 'changes')} not accepted`
  },
  change: {
    suspect: 'Suspect',
    added: 'Added',
    renamed: 'Renamed',
    edited: 'Edited',
    deleted: 'Deleted'
  },
  fileCheck: {
    hashed: 'Hashed',
    matches: 'Matches',
    differs: 'Does not match',
    notListed: 'Not in the list'
  },
  followUp: {
    runAgain: 'Run again',
    verify: 'Verify',
    findMoved: 'Moved files',
    ignoreSystem: 'Without system files',
    stripPrefix: 'Without leading folder',
    addNewFiles: 'Add new files'
  },
  reading: {
    span: (first: string, last: string) => `read ${first} to ${last}`,
    fromDrive: 'Every file was read from the drive, not from memory.',
    maybeCached: (names: string[]) =>
      `${formats.en.list(names)} may have been read from memory. To be sure, replug ${names.length > 1 ? 'their drives' : 'its drive'} and check again.`,
    name: (name: string, side?: SideName) => `“${name}”${side ? ` (${side})` : ''}`
  },
  notification: {
    progressChannel: 'Job progress',
    outcomeChannel: 'Finished jobs',
    files: (done: number, total: number | null) =>
      total === null
        ? `${count(done, 'file', 'files')}, still counting`
        : `${number(done)} of ${count(total, 'file', 'files')}`
  },
  cutReport: 'UNFINISHED: this report was cut short while it was written.',
  pausedBy: {
    interruption: 'Samesum was closed before this job finished. Tap Resume to finish it.',
    timeLimit: 'Android limits how long an app may work in the background. Open Samesum to resume.',
    mediaLocation:
      'Samesum needs access to photo locations to read files unaltered. Open it to resume.'
  },
  report
};
