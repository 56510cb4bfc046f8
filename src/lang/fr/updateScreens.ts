import { formats } from '../common/format';
import type { updateScreens as english } from '../en/updateScreens';
import { cite } from './phrases';

const { count, number, plural } = formats.fr;

export const updateScreens: typeof english = {
  since: date => `changements depuis le ${date}`,
  group: {
    suspect: n => count(n, 'suspect', 'suspects'),
    added: n => count(n, 'ajouté', 'ajoutés'),
    renamed: n => count(n, 'renommé', 'renommés'),
    edited: n => count(n, 'modifié', 'modifiés'),
    deleted: n => count(n, 'supprimé', 'supprimés'),
    unread: n => count(n, 'non lu', 'non lus')
  },
  unread: 'Non lu',
  meaning: {
    suspect:
      'Autre contenu, sans trace de modification. Si vous n’y avez pas touché, restaurez-le depuis une sauvegarde.',
    added: 'Un nouveau contenu à un nouveau chemin.',
    renamed: 'Le même contenu à un nouveau chemin.',
    edited: 'Autre contenu, modifié après l’écriture du manifeste.',
    deleted: 'Disparu, sans copie ailleurs dans le dossier.',
    unread: 'Ce qui n’a pas pu être lu garde son ancienne ligne, s’il en a une.'
  },
  suspects: n =>
    `${plural(n, 'Changé sans trace de modification. Il', 'Changés sans trace de modification. Chacun')} garde son ancienne empreinte, sauf si vous le cochez.`,
  acceptedOf: (n, all) => `${count(n, 'accepté', 'acceptés')} sur ${number(all)}`,
  accept: what => `Accepter ${what}`,
  accepted: 'Accepté',
  notAccepted: 'Non accepté',
  topFolder: 'Dossier principal',
  views: { folders: 'Par dossier', files: 'Par fichier' },
  files: n => count(n, 'fichier', 'fichiers'),
  was: path => `Auparavant ${path}`,
  ticks: 'Les changements cochés vont dans un nouveau manifeste. L’ancien reste tel quel.',
  write: 'Écrire le manifeste',
  newManifest: 'Nouveau manifeste',
  oldKept: name => `Utilisez-le désormais. ${cite(name)} est resté tel quel.`,
  share: 'Partager',
  toChanges: 'Revenir aux changements',
  now: 'Dans le dossier',
  before: 'Dans l’ancien manifeste',
  writtenAt: 'Écrit le',
  copy: {
    now: 'Copier la nouvelle empreinte',
    before: 'Copier l’ancienne empreinte',
    path: 'Copier l’ancien chemin'
  }
};
