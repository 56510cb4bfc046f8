type Section = [heading: string, text: string];

const help: Section[] = [
  [
    'Check a copy',
    'On Compare, pick the original on the left and the copy on the right. Samesum reads both and compares the SHA-256 fingerprint of each file.'
  ],
  [
    'Before you format a card',
    'Unplug the drive that holds the copy, plug it back in, then compare. Otherwise a fresh copy may be read from memory and not from the drive. Format only after “Identical”.'
  ],
  [
    'Check a backup later',
    'On Hash, write a manifest and keep it beside the backup. Later, open that job and tap Verify, or compare the manifest with the folder.'
  ],
  [
    'Read the results',
    '“Left only” and “Right only” files exist on one side. “Different” files have the same path and other content. An error is something that could not be read, so nothing is known about it. Empty folders are not compared.'
  ],
  [
    'Files that were moved or renamed',
    'When both sides have files of their own, tap “Find moved files”. Samesum pairs them by content and says how many have no copy at all.'
  ],
  [
    'An archive that grows',
    '“Add new files” hashes only the files that a manifest lacks and writes a new manifest. The old one stays as it is. For any other manifest, start from Settings.'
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
    'React Native, Expo, Redux, crypto-es, hash-wasm and Ionicons (MIT License); Notifee (Apache License 2.0); Montserrat and JetBrains Mono (SIL Open Font License).'
  ]
];

export const pages = {
  help: { title: 'Help', sections: help },
  privacy: { title: 'Privacy', sections: privacy },
  about: { title: 'About', sections: about }
};
