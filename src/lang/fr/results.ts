import { formats } from '../common/format';
import type { results as english } from '../en/results';
import { backup } from './backup';
import { cite, SIDE } from './phrases';
import { report } from './report';

const { count, number } = formats.fr;

export const results: typeof english = {
  type: {
    hash: 'Empreintes',
    compare: 'Comparaison',
    backup: 'Contrôle de sauvegarde',
    update: 'Mise à jour de manifeste',
    file: 'Contrôle de fichier'
  },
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
  running: {
    hash: 'Calcul en cours',
    compare: 'Comparaison en cours',
    backup: 'Contrôle en cours',
    update: 'Mise à jour en cours',
    file: 'Contrôle en cours'
  },
  action: { pause: 'Pause', resume: 'Reprendre', cancel: 'Annuler' },
  both: (left, right) => `${left} et ${right}`,
  verdict: {
    identical: 'Identique',
    unchangedSince: date => `Inchangé depuis le ${date}`,
    leftOut: n => count(n, 'élément écarté', 'éléments écartés'),
    differences: n => count(n, 'différence', 'différences'),
    errors: n => count(n, 'erreur', 'erreurs'),
    suspects: n => count(n, 'suspect', 'suspects'),
    skipped: n => count(n, 'ignoré', 'ignorés'),
    gone: n => count(n, 'disparu', 'disparus'),
    nothingCompared: 'Rien à comparer',
    unproven: 'Non prouvé',
    incomplete: 'Incomplet'
  },
  backup,
  noCopy: {
    left: 'Sans copie à droite',
    right: 'Sans copie à gauche',
    both: 'Aucune des deux versions n’a de copie'
  },
  update: {
    changes: n => (n === 0 ? 'Aucun changement' : count(n, 'changement', 'changements')),
    mayBeDamaged: n => count(n, 'fichier est peut-être abîmé', 'fichiers sont peut-être abîmés'),
    written: 'Manifeste mis à jour',
    left: n => count(n, 'changement non accepté', 'changements non acceptés')
  },
  change: {
    suspect: 'Suspect',
    added: 'Ajouté',
    renamed: 'Renommé',
    edited: 'Modifié',
    deleted: 'Supprimé'
  },
  fileCheck: {
    hashed: 'Empreinte calculée',
    matches: 'Conforme',
    differs: 'Non conforme',
    notListed: 'Absent de la liste'
  },
  followUp: {
    runAgain: 'Relance',
    verify: 'Vérification',
    findMoved: 'Fichiers déplacés',
    ignoreSystem: 'Sans fichiers système',
    stripPrefix: 'Sans dossier de tête',
    addNewFiles: 'Ajout de fichiers'
  },
  reading: {
    span: (first, last) => `lu du ${first} au ${last}`,
    fromDrive: 'Chaque fichier a été lu sur le disque, et non en mémoire.',
    maybeCached: names =>
      names.length > 1
        ? `${formats.fr.list(names)} ont peut-être été lus depuis la mémoire. Par précaution, rebranchez leurs disques et recommencez.`
        : `${names[0]} a peut-être été lu depuis la mémoire. Par précaution, rebranchez son disque et recommencez.`,
    name: (name, side) => `${cite(name)}${side ? ` (à ${SIDE[side]})` : ''}`
  },
  notification: {
    progressChannel: 'Avancement des tâches',
    outcomeChannel: 'Tâches terminées',
    files: (done, total) =>
      count(done, 'fichier', 'fichiers') +
      (total === null ? ', décompte en cours' : ` sur ${number(total)}`)
  },
  cutReport: 'INACHEVÉ\u00a0: ce rapport a été tronqué pendant son écriture.',
  pausedBy: {
    interruption:
      'Samesum a été fermé avant la fin de cette tâche. Touchez Reprendre pour la terminer.',
    timeLimit: 'Android limite la durée du travail en arrière-plan. Ouvrez Samesum pour reprendre.',
    mediaLocation:
      'Samesum doit accéder à la position des photos pour les lire sans altération. Ouvrez-le pour reprendre.'
  },
  report
};
