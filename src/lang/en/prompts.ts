export const prompts = {
  queue: {
    title: 'Another job is running',
    body: 'Samesum runs one job at a time. This one can start as soon as its turn comes.',
    yes: 'Add to queue'
  },
  overwrite: {
    title: 'Replace this file?',
    body: (name: string) => `“${name}” is not empty. What it holds now will be lost.`,
    yes: 'Replace'
  },
  mediaLocation: {
    title: 'Read photos unaltered',
    body: 'Android blanks the location inside photos and videos unless an app may see it, which changes their hashes. When it asks about photos and videos, choose “Allow all”. Nothing leaves this device.',
    yes: 'Continue'
  },
  mediaLocationRefused: {
    title: 'Hashes may be wrong',
    body: 'Without this permission, photos and videos may be altered as they are read, and Samesum cannot call a copy identical.',
    yes: 'Allow access',
    anyway: 'Go on without it'
  },
  pickAgain: {
    title: {
      folder: 'Pick the folder again',
      manifest: 'Pick the manifest again',
      output: 'Create the output again'
    },
    body: (name: string) =>
      `Samesum can no longer reach “${name}”. Connect its drive if you removed it, then choose it again.`,
    forgotten: (name: string) =>
      `A browser forgets its folders when the page closes. Pick “${name}” again. A comparison then starts over, as this could be another copy.`,
    stale: (name: string) =>
      `A browser sees a folder only as it was when you picked it. Pick “${name}” again to check it as it is now.`
  },
  wrongPick: {
    title: 'That is not the same one',
    body: (name: string) => `This job needs “${name}”. To use something else, start a new job.`
  }
};
