import type { HashAlgorithm } from '@/types';
import { formats } from '../common/format';
import type { report as english } from '../en/report';

const { bytes, count, number, plural } = formats.fr;

const by = (algorithms: HashAlgorithm[]) => `d’après ${algorithms.join(' ou ')}`;

const allFiles = (n: number, size: number | null) =>
  `${n === 1 ? 'Le seul fichier' : `Les ${number(n)} fichiers`}${size === null ? '' : ` (${bytes(size)})`}`;

const someFiles = (n: number, total: number) =>
  `${count(n, 'fichier', 'fichiers')} sur ${number(total)}`;

const onBackups = (n: number) => `sur ${n === 1 ? 'la sauvegarde' : `les ${n} sauvegardes`}`;

export const report: typeof english = {
  title: {
    compare: 'Rapport de comparaison',
    backup: 'Rapport de sauvegarde',
    update: 'Rapport de mise à jour'
  },
  fileName: title => `Rapport ${title}`,
  unfinished: state =>
    `INACHEVÉ (${state})\u00a0: cette tâche n’est pas allée à son terme et ne prouve rien pour les autres fichiers.`,
  field: (label, value) => `${label}\u00a0: ${value}`,
  bytes: n => count(n, 'octet', 'octets'),
  label: 'Libellé',
  time: 'Date',
  verdict: 'Verdict',
  algorithm: 'Algorithme',
  leftOut: 'Écarté',
  nothing: 'Rien',
  anyHidden: 'Tout fichier caché.',
  anySystem: 'Tout fichier système.',
  warnings: 'Avertissements',
  notes: 'Remarques',
  files: 'Fichiers',
  noProof: 'Ce n’est pas une preuve, pour les raisons ci-dessous.',
  more: n =>
    `${count(n, 'autre fichier ne figure', 'autres fichiers ne figurent')} pas ici. Un rapport texte ou JSON peut tous les lister.`,

  onDrive: (name, drive) => `${name}, sur ${drive}`,
  manifest: facts =>
    facts
      ? `manifeste ${facts.algorithms.join(', ')}, ${count(facts.entries, 'entrée', 'entrées')}`
      : 'manifeste',
  ownHash: 'son propre SHA-256',
  picked: time => `tel que choisi le ${time}`,
  range: (first, last) => `${first} – ${last}`,
  read: time => `lu\u00a0: ${time}`,
  readFromDrive: time => `lu sur le disque\u00a0: ${time}`,

  allSame: (n, size, algorithms) =>
    `${allFiles(n, size)} ${plural(n, 'a', 'ont')} le même contenu des deux côtés, ${by(algorithms)}.`,
  someSame: (n, total, algorithms) =>
    `${someFiles(n, total)} ${plural(n, 'a', 'ont')} le même contenu des deux côtés, ${by(algorithms)}.`,
  hashed: 'Volume lu',
  hashedBytes: (size, folders) => bytes(size) + (folders > 1 ? ', les deux côtés réunis' : ''),
  differences: 'Différences',
  matchingFiles: 'Fichiers conformes',
  noDifferences: 'Aucune différence.',
  noneSoFar: 'Aucun des fichiers comparés ne diffère.',
  suspects: 'Fichiers suspects (autre contenu sans trace de modification, peut-être abîmé)',
  noCopy: 'Fichiers sans copie',
  otherDifferences: 'Autres différences',

  original: 'Original',
  backup: 'Sauvegarde',
  allBackedUp: (n, size, backups, algorithms) =>
    `${allFiles(n, size)} ${plural(n, 'est', 'sont')} ${onBackups(backups)}, ${by(algorithms)}.`,
  someBackedUp: (n, total, backups, algorithms) =>
    `${someFiles(n, total)} ${plural(n, 'est', 'sont')} ${onBackups(backups)}, ${by(algorithms)}.`,
  total: 'Total',
  found: 'Trouvé',
  missing: 'Manquant',
  empty: 'Vide',
  unchecked: 'Non contrôlé',
  byExtension: 'Manquants, par extension',
  noExtension: 'Sans extension',
  missingFiles: 'Fichiers manquants',
  otherFiles: 'Autres fichiers',
  unread: 'Non lus',

  changes: {
    suspect: 'Suspects',
    added: 'Ajoutés',
    renamed: 'Renommés',
    edited: 'Modifiés',
    deleted: 'Supprimés'
  },
  decided: (changes, accepted) => `${changes}, ${accepted ? 'acceptés' : 'non acceptés'}`,
  was: (path, files) => `auparavant ${path}${files > 1 ? ` (${number(files)} fichiers)` : ''}`,
  newManifest: 'Nouveau manifeste',

  expected: 'Attendu',
  list: 'Liste',
  lineOf: (list, line) => (line === null ? list : `${list}, ligne ${line}`),
  listedAs: 'Listé sous',
  otherName: 'Listé sous un autre nom'
};
