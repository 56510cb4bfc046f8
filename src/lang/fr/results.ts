import { formats } from '../common/format';
import type { results as english } from '../en/results';
import { report } from './report';

const { count, number } = formats.fr;

export const results: typeof english = {
  type: { hash: 'Empreintes', compare: 'Comparaison' },
  side: { left: 'Gauche', right: 'Droite' },
  kind: { folder: 'Dossier', manifest: 'Manifeste' },
  emptyFolder: 'Dossier vide',
  status: {
    match: 'Conforme',
    leftOnly: 'À gauche seul',
    rightOnly: 'À droite seul',
    differ: 'Différent',
    error: 'Erreur'
  },
  total: {
    match: 'Conformes',
    leftOnly: 'À gauche',
    rightOnly: 'À droite',
    differ: 'Différents',
    error: 'Erreurs'
  },
  state: {
    queued: 'En attente',
    pausing: 'Mise en pause…',
    cancelling: 'Annulation…',
    paused: 'En pause',
    completed: 'Terminé',
    cancelled: 'Annulé',
    failed: 'Échec'
  },
  running: { hash: 'Calcul en cours', compare: 'Comparaison en cours' },
  action: { pause: 'Pause', resume: 'Reprendre', cancel: 'Annuler' },
  both: (left, right) => `${left} et ${right}`,
  verdict: {
    identical: 'Identique',
    unchangedSince: date => `Inchangé depuis le ${date}`,
    leftOut: n => count(n, 'élément écarté', 'éléments écartés'),
    differences: n => count(n, 'différence', 'différences'),
    errors: n => count(n, 'erreur', 'erreurs'),
    skipped: n => count(n, 'ignoré', 'ignorés'),
    gone: n => count(n, 'disparu', 'disparus'),
    nothingCompared: 'Rien à comparer',
    unproven: 'Non prouvé',
    incomplete: 'Incomplet'
  },
  notification: {
    progressChannel: 'Avancement des tâches',
    outcomeChannel: 'Tâches terminées',
    files: (done, total) =>
      count(done, 'fichier', 'fichiers') + (total === null ? '' : ` sur ${number(total)}`)
  },
  pausedBy: {
    interruption:
      'Samesum a été fermé avant la fin de cette tâche. Touchez Reprendre pour la terminer.',
    timeLimit: 'Android limite la durée du travail en arrière-plan. Ouvrez Samesum pour reprendre.',
    mediaLocation:
      'Samesum doit accéder à la position des photos pour les lire sans altération. Ouvrez-le pour reprendre.'
  },
  report
};
