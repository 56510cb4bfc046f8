import { formats } from '../common/format';

const { count } = formats.en;

export const tabScreens = {
  common: {
    field: (label: string, value: string) => `${label}: ${value}`,
    ok: 'OK',
    cancel: 'Cancel',
    close: 'Close',
    back: 'Back',
    tryAgain: 'Try again',
    includeHidden: 'Include hidden files',
    ignoreSystem: 'Ignore system files'
  },
  tabs: { hash: 'Hash', compare: 'Compare', jobs: 'Jobs', settings: 'Settings' },
  picks: {
    pick: 'Pick',
    create: 'Create',
    none: {
      folder: 'No folder picked',
      manifest: 'No manifest picked',
      file: 'No file picked',
      output: 'No file created'
    }
  },
  hash: {
    purpose: 'Fingerprint every file in a folder.',
    source: 'Source folder',
    pickSource: 'Pick source folder',
    output: 'Output file',
    createOutput: 'Create output file',
    start: 'Compute hashes'
  },
  extend: {
    title: 'Add new files to a manifest',
    purpose:
      'Only the files that the manifest lacks are read. The old manifest stays as it is, and its files are not rechecked.',
    base: 'Old manifest',
    pickBase: 'Pick old manifest',
    start: 'Add new files'
  },
  compare: {
    purpose: 'Check that a copy matches its original.',
    pick: { left: 'Pick left side', right: 'Pick right side' },
    backup: { label: 'Check a backup', hint: 'Is every file of a card on my drives?' },
    oneFile: { label: 'Check one file', hint: 'Against a checksum or a list' },
    swap: 'Swap',
    start: 'Compare'
  },
  jobs: {
    none: 'No jobs yet — start on Hash or Compare.',
    nonePinned: 'No pinned jobs',
    howToPin: 'Tap the star on a job to keep it here.',
    howToDelete: 'Swipe or hold a job to delete it.\nYour files stay as they are.',
    showPinned: 'Show pinned jobs only',
    showAll: 'Show all jobs',
    pin: 'Pin',
    unpin: 'Unpin',
    delete: 'Delete',
    deleted: 'Job deleted',
    undo: 'Undo',
    pinnedOnly: (hidden: number) =>
      `Pinned jobs only. ${count(hidden, 'other is', 'others are')} hidden.`,
    damaged: 'Damaged job',
    damagedEffect: 'The record of this job can no longer be read. Your files are not affected.',
    deleteDamaged: 'Delete record',
    today: 'Today',
    yesterday: 'Yesterday',
    pausedAt: (percent: string) => `Paused at ${percent}`,
    open: (title: string) => `Open the running job, ${title}`
  },
  settings: {
    forNewJobs: 'Default for new jobs',
    systemFiles: '.DS_Store, Thumbs.db…',
    lineEnding: 'Line ending',
    crlfWarning: 'Some desktop tools reject CRLF',
    separator: 'Path separator',
    alwaysSlash: 'Always /',
    accelerated: 'Accelerated hashing',
    slowWarning: 'Jobs are far slower without it',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    language: 'Language',
    version: (version: string) => `Version ${version}`,
    clear: 'Clear job history',
    clearQuestion: 'Clear job history?',
    clearEffect: (n: number) =>
      `This deletes ${count(n, 'finished job', 'finished jobs')}. Pinned and unfinished jobs stay, and so do your files and manifests.`,
    nothingToClear: 'There is nothing to clear. Pinned and unfinished jobs are always kept.',
    confirmClear: 'Clear'
  },
  fallback: {
    opening: 'Opening your jobs…',
    otherTab: 'Samesum works in one tab at a time. If it is open in another, close that one.',
    unread: 'Your jobs could not be opened',
    nothingLost: 'Your files and your saved jobs are not affected.',
    unsaved: 'Recent changes could not be saved. Free some space on this device.',
    crashed: 'This screen stopped working',
    notFound: 'Nothing here',
    notFoundBody: 'This page does not exist, or its job was deleted.',
    toJobs: 'Go to Jobs'
  }
};
