import type { SideName } from '@/types';
import { formats } from '../common/format';

const { count, number } = formats.en;

export const jobScreens = {
  progress: {
    label: 'Progress',
    currentFile: 'Current file',
    lastFile: 'Last file',
    files: 'Files',
    originalFiles: 'Original’s files',
    read: 'Read',
    speed: 'Speed',
    elapsed: 'Elapsed',
    of: (done: string, total: string) => `${done} of ${total}`,
    soFar: (done: string) => `${done} so far`,
    counting: 'Counting files…',
    phase: {
      preparing: 'Getting ready…',
      rechecking: 'Checking earlier work…',
      reading: 'Estimating time…',
      finishing: 'Finishing…'
    },
    secondsLeft: 'Under a minute left',
    timeLeft: (time: string) => `About ${time} left`
  },
  job: {
    queued: 'This job starts when those ahead of it have finished.',
    pausing: 'Finishing open files…',
    notificationsOff:
      'Notifications are off, so progress will not be shown outside the app. The job still runs.',
    openSettings: 'Open settings',
    cancelQuestion: 'Cancel this job?',
    cancelEffect: 'A cancelled job cannot be resumed. To go on later, leave it paused.',
    confirmCancel: 'Cancel job',
    keep: 'Keep job',
    cancelled: 'This job did not reach its end, so it proves nothing about what it did not read.',
    output: {
      untouched: 'The output file was left as it was.',
      marked: 'The output file is not a whole manifest. Its first line marks it as incomplete.',
      unmarked:
        'The output file may have been cut short, with nothing in it to say so. Do not rely on it.',
      partial:
        'The output file is partial: it does not list every file, and is marked as incomplete.',
      whole: 'The output file was written whole before the job stopped.'
    },
    pickAgain: 'Pick again',
    startAgain: 'Start again'
  },
  label: {
    edit: 'Label this job',
    purpose: 'The label names it in Jobs, in reports and in their file names.',
    field: 'Label',
    example: 'Wedding, card 3',
    save: 'Save'
  },
  footnotes: {
    emptyFolders: (n: number, side: SideName | null) =>
      count(n, 'empty folder', 'empty folders') + (side ? ` on the ${side}` : ''),
    manifestsLeftOut: (n: number) => `${count(n, 'manifest', 'manifests')} of this folder left out`,
    more: (n: number) => `and ${number(n)} more`,
    answers: {
      saidDifferentPlaces: 'You said that the two sides are in different places.',
      saidSameFolder: 'You picked a folder again to resume, and said that it is the very same one.',
      saidSeparateDrives: 'You said that each folder is on a separate drive.',
      saidOffOriginalDrive: 'You said that backups share a drive, but not the original’s.',
      saidListedDrive: 'You said whether each backup is on the drive that the manifest describes.',
      saidSameDrive: 'You said that a backup is on the original’s drive.'
    }
  },
  hashJob: {
    to: (output: string) => `to ${output}`,
    totalRead: 'Total read',
    share: 'Share output',
    verify: 'Verify',
    backupHint: 'Is each of these files on another drive?',
    extendHint: 'Hash only what the folder has gained',
    lists: { skipped: 'Skipped files', gone: 'Files that are gone' },
    status: { kept: 'Kept', hashed: 'Hashed', gone: 'Gone', skipped: 'Skipped' }
  },
  results: {
    summary: 'Summary',
    filter: 'Filter',
    filters: { differences: 'Differences only', all: 'All', noCopy: 'No copy' },
    search: 'Search by path',
    endSearch: 'Close search',
    loading: 'Loading results',
    showMore: 'Show more',
    showAll: (n: number) => `Show all ${number(n)}`,
    folder: (name: string, n: number, status: string) =>
      `Folder ${name}, ${count(n, 'item', 'items')}, ${status}`,
    none: 'No differences.',
    noneProven: 'No differences in what was compared.',
    noneYet: 'No differences so far.',
    noneOfKind: 'No files to show.',
    noneFound: 'No path matches.',
    noneFoundYet: 'No path matches so far.',
    notAllReached: 'The job has not reached every file.',
    widen: 'Choose All to look through every file.',
    matched: (n: number, read: string | null) =>
      `${count(n, 'file matches', 'files match')}${read === null ? '' : `, ${read} read`}.`,
    runAgain: 'Run again',
    findMoved: 'Find moved files',
    update: 'Update manifest',
    showNoCopy: 'Show files with no copy',
    suspectMeaning: 'The content changed with no sign of an edit.',
    showSuspects: 'Show suspects',
    stripPrefix: 'Compare without it',
    differentPlaces: 'They are in different places',
    export: 'Export report',
    saved: (name: string) => `Saved as ${name}`,
    share: 'Share report',
    asPdf: 'Share as PDF',
    asJson: 'Share as JSON',
    asText: 'Save as text',
    listAll: 'List every file',
    listAllHint: 'In text and JSON reports'
  },
  file: {
    size: 'Size',
    bytes: (n: number) => count(n, 'byte', 'bytes'),
    modified: 'Modified',
    hash: 'Hash',
    compute: 'Compute hashes',
    computing: (percent: string) => `Reading… ${percent}`,
    copyHash: { left: 'Copy left hash', right: 'Copy right hash' },
    copyPath: 'Copy path',
    copied: 'Copied',
    path: 'Path',
    meaning: {
      match: 'Same content on both sides.',
      leftOnly: 'The right side has nothing at this path.',
      rightOnly: 'The left side has nothing at this path.',
      differ: 'Same path, different content.',
      error: 'It could not be compared.'
    },
    suspect:
      'Its content changed, and its time does not show an edit. It may be damaged: open it, or restore it from another copy.',
    listedAs: (path: string) => `The manifest lists it as ${path}`,
    edited: 'It was modified after its checksum was recorded.',
    noCopy: 'Samesum looked for the same content in every folder, under any name.',
    sameSize: 'Same size, different content.',
    gone: 'No longer in the folder, and kept in the manifest.',
    absent: 'Not on this side.',
    noSize: { folder: 'Unknown', manifest: 'Not recorded in a manifest' },
    noHash: {
      sizesDiffer: 'Not read: the sizes already differ.',
      oneSided: 'Not read: there is nothing to compare it with.',
      failed: 'None, because of the error above.'
    }
  }
};
