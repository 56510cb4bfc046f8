type Section = [heading: string, text: string];

const help: Section[] = [
  [
    'Before you format a card',
    'On Compare, tap “Check a backup”. Pick the card, add each drive that should hold its files, and tap Check. Samesum looks for every file by its content, in any folder and under any name. Format only after “Backed up”.'
  ],
  [
    'A phone with one port',
    'Start the backup check with the card alone. When it has finished, swap the card for a backup drive and tap “Add a backup”. The card is not read again.'
  ],
  [
    'Check an exact copy',
    'On Compare, pick the original on the left and the copy on the right. Either can be a folder, a manifest or another tool’s checksum list. “Identical” means the same content at every path.'
  ],
  [
    'Read the results',
    '“Left only” and “Right only” files exist on one side. “Different” files have the same path and other content. An error is something that could not be read, so nothing is known about it. “Find moved files” pairs files by content, and lists those that have no copy at all.'
  ],
  [
    'Read from the drive',
    'A fresh copy stays in memory for a while, where it looks sound even if the drive is faulty. A line under each verdict says whether the files came from the drive. If it names a drive to replug, do so and run the job again.'
  ],
  [
    'Look after an archive',
    'On Hash, write a manifest, then pin that job. Every month, open it and tap Verify. A suspect is a file that changed with no sign of an edit: restore it from another copy. Then tap “Update manifest” and tick the changes that are yours.'
  ],
  [
    'An archive that only grows',
    '“Add new files”, on a hash job or on the Hash tab, reads only the files that a manifest lacks and writes a new one. Old files are not rechecked.'
  ],
  [
    'Check a download',
    'On Compare, tap “Check one file”. Pick the file, then paste its checksum or pick a list of checksums.'
  ],
  [
    'A report for a client',
    'Tap the pencil beside a job’s title to give it a label. Then tap the share button and choose PDF.'
  ],
  [
    'Long jobs',
    'You can pause a job and resume it later. A job that was interrupted waits on Jobs, paused, and goes on from where it stopped.'
  ],
  [
    'On a computer',
    'A manifest is a standard checksum file. In the folder that it describes, run: sha256sum -c name.sha256'
  ]
];

const privacy: Section[] = [
  [
    'Nothing leaves your device',
    'Samesum has no account, no advertising and no tracking. It has no permission to use the internet.'
  ],
  [
    'Your files',
    'Samesum reads only the folders and files that you pick, and writes only the manifests and reports that you create.'
  ],
  [
    'What is kept',
    'Your settings and your job history: paths, sizes, dates and fingerprints. They stay on this device and are left out of cloud backups. Deleting a job removes its record.'
  ],
  [
    'Locations in photos',
    'Android blanks the location inside photos and videos unless an app may see it, which changes their fingerprints. Samesum asks for that permission only to read files exactly as they are.'
  ]
];

const about: Section[] = [
  [
    'Proof that a copy is a copy',
    'Samesum writes SHA-256 manifests of folders, and compares folders and manifests, offline.'
  ],
  [
    'Open source inside',
    'React Native, Expo, Redux, crypto-es, hash-wasm and Ionicons (MIT License); Notifee, lz4-java and idb-keyval (Apache License 2.0); Montserrat and JetBrains Mono (SIL Open Font License).'
  ]
];

export const pages = {
  help: { title: 'Help', sections: help },
  privacy: { title: 'Privacy', sections: privacy },
  about: { title: 'About', sections: about }
};
