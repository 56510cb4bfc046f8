import { MAX_DEPTH, MAX_ENTRIES } from '@/engine';
import { formats } from '../common/format';
import type { Causes, Sentences } from '../common/sentences';
import { backupFindings } from './backup';
import { manifests } from './manifests';

const { count, moment, number, plural } = formats.en;

const namesIn = ({ count, paths }: { count: number; paths: string[] }) =>
  paths.join(', ') + (count > paths.length ? ` and ${number(count - paths.length)} more` : '');

const cause: Causes = {
  unreadable: 'could not be read',
  vanished: 'vanished before it could be read',
  permission: 'permission to read it was denied',
  changed: 'changed while it was being read',
  special: 'is a link, device or pipe, which is not opened',
  badName: 'has a name that is not valid UTF-8 or cannot be part of a path',
  duplicateName: 'shares its name with another item in the same folder',
  failedInList: 'is marked as failed in the list, so its checksum is that of a damaged file',
  noChecksum: 'is listed without a checksum that Samesum can check',
  parentUnlisted: 'lies in a folder that could not be listed'
};

export const sentences: Sentences = {
  cause,
  note: {
    failed: note => `${cause[note.cause]} (${note.side} side)`,
    letterCase: ({ path }) => `the name differs only in letter case from ${path}`,
    unicodeForm: ({ path }) => `the name differs only in Unicode form from ${path}`,
    outerSpace: ({ path }) => `the name differs only by a space at its start or end from “${path}”`,
    separator: ({ path }) => `the name differs only in \\ against / from ${path}`,
    moved: ({ path }) => `same content as ${path}`,
    duplicate: ({ path }) => `no copy of its own on the other side; it duplicates ${path}`
  },
  notice: {
    ...manifests.notice,
    ...backupFindings.notice,
    leadingFolder: ({ prefixes }) =>
      Object.entries(prefixes)
        .filter(([, prefix]) => prefix)
        .map(([side, prefix]) => `Every path in the ${side} manifest starts with “${prefix}”.`)
        .concat('Compare without the leading folder to line the sides up.')
        .join(' '),
    deeperFolder: ({ side, prefix }) =>
      `On the ${side}, the files seem to be inside “${prefix}”. Pick that folder to line the sides up.`,
    hiddenLeftOut: notice =>
      `${count(notice.count, 'hidden file or folder was', 'hidden files or folders were')} left out.`,
    systemLeftOut: notice =>
      `${count(notice.count, 'system file or folder was', 'system files or folders were')} left out.`,
    onlySystemFilesDiffer: () =>
      'All the differences are system files, which computers and phones leave on drives by themselves.',
    discardedFilesDiffer: notice =>
      `${count(notice.count, 'difference is a recovered or deleted file', 'differences are recovered or deleted files')}, in ${formats.en.list(notice.folders)}. Look there before you format: such folders can hold your own photos. Any other differences are system files.`,
    outsideList: notice =>
      `${count(notice.count, 'file that the list does not cover was', 'files that the list does not cover were')} left out.`,
    manifestsLeftOut: notice =>
      `${count(notice.count, 'manifest of this folder was', 'manifests of this folder were')} left out: ${namesIn(notice)}`,
    emptyFolders: notice =>
      `${count(notice.count, 'empty folder', 'empty folders')}${notice.side ? ` on the ${notice.side}` : ''}: ${namesIn(notice)}`,
    keptChanging: () =>
      'Files kept changing while they were read. Run again once nothing is writing to the folder.',
    maybeSameSource: () =>
      'Both sides have the same names, sizes and times throughout, so this may be one folder or file picked twice.',
    saidDifferentPlaces: () =>
      'Samesum could not tell where the two sides are. The user said that they are in different places.',
    saidSeparateDrives: () =>
      'Samesum could not tell the drives apart. The user said that each folder is on a separate drive.',
    saidOffOriginalDrive: () =>
      'Samesum could not tell the drives apart. The user said that backups share a drive, but not the original’s.',
    saidListedDrive: () =>
      'A manifest does not say which drive it describes. The user said whether each backup is on that drive.',
    saidSameDrive: () =>
      'Samesum could not tell the drives apart. The user said that a backup is on the original’s drive.',
    saidSameFolder: () =>
      'A folder was picked again to resume this job. The user said that it is the very same one.',
    mediaLocationDenied: () =>
      'Photo and video hashes may be wrong: without access to photo locations, Android can alter these files as they are read.',
    browserLimits: () =>
      'A browser hides links, unreadable folders and invalid names from Samesum, and reads a backslash in a folder’s name as a slash.',
    moved: ({ pairs, duplicates, noCopy, noCopyRight, unchecked }) =>
      [
        ...[noCopy, noCopyRight].map((n, at) => {
          const [side, other] = at === 0 ? ['left', 'right'] : ['right', 'left'];
          if (n)
            return `${count(n, 'file', 'files')} on the ${side} ${plural(n, 'has', 'have')} no copy anywhere on the ${other}.`;
          return (
            n === 0 && unchecked === 0 && `Every file on the ${side} has a copy on the ${other}.`
          );
        }),
        `${count(pairs, 'file was', 'files were')} moved or renamed.`,
        duplicates > 0 &&
          `${count(duplicates, 'has no copy of its own, but duplicates', 'have no copy of their own, but duplicate')} another file on the right.`,
        unchecked > 0 && `${count(unchecked, 'item', 'items')} could not be checked.`
      ]
        .filter(Boolean)
        .join(' '),
    hashesReused: ({ time }) =>
      `Files with the same size and time as on ${moment(time)} were not read again.`,
    oldHashesReused: ({ time }) =>
      `Matching files were last read on ${moment(time)}. Run again to check them as they are now.`,
    baseIncomplete: () =>
      'The old manifest was incomplete. The files that it lacked were hashed as they are now, and any that this folder lacks too are not listed.',
    movedSuspects: notice =>
      `${count(notice.count, 'file moved with its folder and has', 'files moved with their folder and have')} other content, which may be damage. The old checksum was kept for: ${namesIn(notice)}`,
    extended: ({ added, carried, gone, renamed }) =>
      `${count(added, 'new file was', 'new files were')} added. ${count(carried + gone, 'old line was', 'old lines were')} carried over; old files were not rechecked.` +
      (renamed
        ? ` ${count(renamed, 'renamed file is', 'renamed files are')} listed under the new path.`
        : '') +
      (gone > 0
        ? ` ${count(gone, 'listed file is', 'listed files are')} gone from the folder and ${plural(gone, 'is', 'are')} kept in the manifest.`
        : '')
  },
  failure: {
    ...manifests.failure,
    ...backupFindings.failure,
    storageGone: 'Storage no longer available',
    diskFull: 'The drive is full',
    writeFailed: 'The file could not be written',
    unreadable: 'It could not be read',
    baseMisaligned: 'This manifest does not line up with the folder',
    outputChanged: 'The output file has changed',
    algorithmUnproven: 'This list may not be SHA-256',
    nothingToHash: 'Nothing to hash',
    stalled: 'The drive does not answer',
    fileChanged: 'The file has changed',
    tooManyEntries: 'Too many files',
    tooDeep: 'Folders are nested too deeply',
    sameSource: 'Both sides are the same folder or file',
    outputIsBase: 'The output is the manifest being extended',
    historyFull: 'Results cannot be saved',
    historyDamaged: 'Some saved results are damaged',
    unexpected: 'Something went wrong'
  },
  advice: {
    ...manifests.advice,
    ...backupFindings.advice,
    storageGone: ({ name }) => `Reconnect the drive that holds “${name}”.`,
    diskFull: ({ name }) => `There is no room for “${name}”. Free some space and try again.`,
    writeFailed: ({ name }) => `Check that “${name}” and its drive are not read-only or faulty.`,
    unreadable: ({ name }) => `Check that “${name}” still opens and that you have access to it.`,
    baseMisaligned: ({ name, prefix }) =>
      `The paths in “${name}” and in the folder differ by “${prefix}”. Use the folder that the manifest’s paths start from.`,
    outputChanged: ({ name }) =>
      `Something else has written to “${name}”, so it was left as it is. Resume asks before replacing it.`,
    algorithmUnproven: ({ name }) =>
      `None of the files that were read matches its line in “${name}”. The list may use another algorithm, such as BLAKE3, or those files have all changed. No manifest was written.`,
    nothingToHash: ({ name }) =>
      `With no files found to read in “${name}”, no manifest was written. Check that it is the right folder, that its drive is connected, and that its files are not left out as hidden or system files.`,
    stalled: () => 'Replug the drive, or check the app that provides it, and try again.',
    fileChanged: ({ name }) =>
      `“${name}” has changed or gone since it was listed. Run the job again.`,
    tooManyEntries: ({ name }) =>
      `“${name}” is over the limit of ${number(MAX_ENTRIES)} entries. Work on its folders one at a time.`,
    tooDeep: ({ name }) =>
      `“${name}” is over the limit of ${number(MAX_DEPTH)} folder levels or 64 KiB a path.`,
    sameSource: () =>
      'Anything matches itself. Pick the original on one side and its copy on the other.',
    outputIsBase: () => 'The old manifest is never changed. Choose a new file for the output.',
    historyFull: () => 'Free some space on this device, or delete old jobs, and resume.',
    historyDamaged: () => 'Your files are not affected. Run the job again to get its results back.',
    unexpected: ({ detail }) => detail
  }
};
