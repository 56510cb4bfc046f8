import { formats } from '../common/format';
import type { backupScreens as english } from '../en/backupScreens';

const { count } = formats.fr;

export const backupScreens: typeof english = {
  purpose: 'Cherche chaque fichier par son contenu, quels que soient son dossier et son nom.',
  original: 'Original',
  pickOriginal: 'Choisir l’original',
  backups: 'Sauvegardes',
  add: 'Ajouter une sauvegarde',
  addHint: 'L’original n’est pas relu',
  remove: name => `Retirer ${name}`,
  onePort: 'Un seul port\u00a0? Commencez par la carte seule, puis ajoutez chaque sauvegarde.',
  start: 'Vérifier',
  andEmpty: n => `, et ${count(n, 'vide', 'vides')}`,
  pending: 'Pas encore vérifiée',
  kept: 'Déjà vérifiée',
  originalRead:
    'L’original a été lu. Vous pouvez le débrancher, brancher une sauvegarde et l’ajouter ici.',
  recheck: 'Relire',
  recheckOne: name => `Relire ${name}`,
  notCounted: {
    onOriginalDrive: 'sur le disque de l’original',
    shared: 'sur un disque commun',
    unproven: 'mais ce n’est pas prouvé',
    unread: 'pour ce qui a pu être lu de l’original'
  },
  filters: { missing: 'Manquants', unread: 'Non lus', all: 'Tout' },
  missingOfType: extension => (extension ? `${extension} manquants` : 'Manquants sans extension'),
  more: 'Autres actions',
  allFiles: 'Tous les fichiers',
  allFilesHint: 'Où se trouve chaque copie',
  save: 'Enregistrer le manifeste',
  share: 'Partager le manifeste',
  toEarlier: 'Revenir au résultat précédent',
  status: {
    found: 'Retrouvé',
    missing: 'Manquant',
    empty: 'Fichier vide',
    unread: 'Non lu',
    pending: 'Pas encore cherché'
  },
  meaning: {
    found: 'Chaque sauvegarde a un fichier de même contenu.',
    missing: 'Au moins une sauvegarde n’a aucun fichier de ce contenu.',
    empty: 'Il n’a pas de contenu et n’a donc pas été cherché.',
    pending: 'Ajoutez une sauvegarde pour l’y chercher.'
  },
  copyAt: 'Chemin de la copie',
  readAt: 'Lue le',
  copyPathIn: name => `Copier le chemin dans ${name}`,
  copyHash: 'Copier l’empreinte'
};
