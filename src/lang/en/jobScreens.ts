import { formats } from '../common/format';

const { count, number } = formats.en;

export const jobScreens = {
  progress: {
    label: 'Progress',
    currentFile: 'Current file',
    lastFile: 'Last file',
    files: 'Files',
    read: 'Read',
    speed: 'Speed',
    elapsed: 'Elapsed',
    of: (done: string, total: string) => `${done} of ${total}`,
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
    cancelled: {
      hash: 'The output file is partial: it does not list every file. Start again for a whole manifest.',
      compare: 'This comparison did not reach its end, so it proves nothing about the other files.'
    },
    pickAgain: 'Pick again',
    startAgain: 'Start again'
  },
  hashJob: {
    to: (output: string) => `to ${output}`,
    totalRead: 'Total read',
    share: 'Share output',
    verify: 'Verify',
    extendHint: 'Hash only what the folder has gained',
    lists: { skipped: 'Skipped files', gone: 'Files that are gone' },
    status: { kept: 'Kept', hashed: 'Hashed', gone: 'Gone', skipped: 'Skipped' }
  },
  results: {
    summary: 'Summary',
    filter: 'Filter',
    filters: { differences: 'Differences only', all: 'All' },
    search: 'Search by path',
    endSearch: 'Close search',
    loading: 'Loading results',
    showMore: 'Show more',
    showAll: (n: number) => `Show all ${number(n)}`,
    folder: (name: string, n: number, status: string) =>
      `Folder ${name}, ${count(n, 'item', 'items')}, ${status}`,
    noneYet: 'No differences so far.',
    noneOfKind: 'No files to show.',
    noneFound: 'No path matches.',
    widen: 'Choose All to look through every file.',
    matched: (n: number, read: string | null) =>
      `${count(n, 'file matches', 'files match')}${read === null ? '' : `, ${read} read`}.`,
    cacheWarning:
      'A copy made moments ago may have been read from memory. To be sure, replug the drive and run again.',
    runAgain: 'Run again',
    findMoved: 'Find moved files',
    stripPrefix: 'Compare without it',
    export: 'Export report',
    saved: (name: string) => `Saved as ${name}`,
    share: 'Share report',
    asPdf: 'Share as PDF',
    asJson: 'Share as JSON'
  },
  file: {
    size: 'Size',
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
