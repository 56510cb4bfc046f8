import { formats } from '../common/format';
import type { Questions } from '../common/sentences';
import { results } from './results';

const AGAIN = {
  folder: 'Pick the folder again',
  manifest: 'Pick the manifest again',
  file: 'Pick the file again',
  output: 'Create the output again'
};

export const prompts: Questions = {
  queue: () => ({
    title: 'Another job is running',
    body: 'Samesum runs one job at a time. This one can start as soon as its turn comes.',
    yes: 'Add to queue'
  }),
  overwrite: ({ name }) => ({
    title: 'Replace this file?',
    body: `“${name}” is not empty. What it holds now will be lost.`,
    yes: 'Replace'
  }),
  mediaLocation: () => ({
    title: 'Read photos unaltered',
    body: 'Android blanks the location inside photos and videos unless an app may see it, which changes their hashes. When it asks about photos and videos, choose “Allow”, or “Allow all” from Android 14. Nothing leaves this device.',
    yes: 'Continue'
  }),
  mediaLocationRefused: () => ({
    title: 'Hashes may be wrong',
    body: 'Without this permission, photos and videos may be altered as they are read, and Samesum cannot call a copy identical.',
    yes: 'Allow access',
    anyway: 'Go on without it'
  }),
  pickAgain: ({ name, what, why, side }) => ({
    title: (side ? `${results.side[side]}: ` : '') + AGAIN[what],
    body: {
      outOfReach: `Samesum can no longer reach “${name}”. Connect its drive if you removed it, then choose it again.`,
      forgotten: `A browser loses a pick when the page closes, or when it is changed, moved or unplugged. Pick “${name}” again.`,
      stale: `A browser sees a ${what === 'folder' ? 'folder' : 'file'} only as it was when you picked it. Pick “${name}” again to check it as it is now.`
    }[why],
    yes: what === 'output' ? 'Create' : 'Pick'
  }),
  sameFolder: ({ name }) => ({
    title: 'Is this the very same folder?',
    body: `A browser cannot tell “${name}” from a copy of it. If it is the one that this job was reading, the files that are done need not be read again.`,
    yes: 'Yes, the same folder',
    anyway: 'Read everything again'
  }),
  otherPick: ({ name, picked }) => ({
    title: 'Use this one instead?',
    body: `The earlier job read “${name}”, and you picked “${picked}”. Go on if it has been renamed, moved or emptied since.`,
    yes: 'Use this one'
  }),
  differentPlaces: ({ names: [left, right] }) => ({
    title: 'Are these in different places?',
    body: `${left === right ? `Both sides are named “${left}”` : `“${left}” and “${right}” may be two views of one place`}, and Samesum cannot tell where they are. Anything matches itself, so go on only if one is the original and the other its copy. The report records your answer.`,
    yes: 'Yes, different places'
  }),
  separateDrives: ({ names }) => ({
    title: 'Are these on separate drives?',
    body: `Samesum cannot tell which drives hold ${formats.en.list(names.map(name => `“${name}”`))}. A copy on the original’s drive would be formatted with it, and two copies on one drive count as one. The report records your answer.`,
    yes: 'Yes, separate drives',
    anyway: 'No, a drive is shared'
  }),
  offOriginalDrive: ({ name }) => ({
    title: 'Does the original have its own drive?',
    body: `If a backup is on the drive that holds “${name}”, formatting that drive erases both.`,
    yes: 'Yes, its own drive',
    anyway: 'No, a backup is on it'
  }),
  offListedDrive: ({ name, backup }) => ({
    title: 'Is this backup on another drive?',
    body: `If “${backup}” is on the card or drive that “${name}” was made from, it would be formatted with it. A manifest does not say which drive that is.`,
    yes: 'Yes, on another drive',
    anyway: 'No, on that same drive'
  }),
  deleteUnmarked: ({ name }) => ({
    title: 'Its manifest may be cut short',
    body: `“${name}” was being written when this job stopped, and may look whole although it lacks files. Resume or cancel the job to put that right. If you delete the job, delete that file too.`,
    yes: 'Delete anyway'
  }),
  wrongPick: ({ name }) => ({
    title: 'That is not the same one',
    body: `This job needs “${name}”. To use something else, start a new job.`
  })
};
