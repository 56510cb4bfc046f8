import { formats } from '../common/format';
import type { jobScreens as english } from '../en/jobScreens';
import { SIDE } from './phrases';

const { count, number } = formats.fr;

export const jobScreens: typeof english = {
  progress: {
    label: 'Avancement',
    currentFile: 'Fichier en cours',
    lastFile: 'Dernier fichier',
    files: 'Fichiers',
    originalFiles: 'Fichiers de l’original',
    read: 'Lu',
    speed: 'Débit',
    elapsed: 'Durée',
    of: (done, total) => `${done} sur ${total}`,
    soFar: done => `${done} pour l’instant`,
    counting: 'Comptage…',
    phase: {
      preparing: 'Préparation…',
      rechecking: 'Contrôle du travail fait…',
      reading: 'Estimation…',
      finishing: 'Finalisation…'
    },
    secondsLeft: 'Moins d’une minute',
    timeLeft: time => `Encore ${time} environ`
  },
  job: {
    queued: 'Cette tâche démarrera quand les précédentes seront terminées.',
    pausing: 'Fin des fichiers en cours…',
    notificationsOff:
      'Les notifications sont désactivées\u00a0: l’avancement ne s’affichera pas hors de l’application. La tâche continue.',
    openSettings: 'Ouvrir les réglages',
    cancelQuestion: 'Annuler cette tâche\u00a0?',
    cancelEffect:
      'Une tâche annulée ne peut pas reprendre. Pour continuer plus tard, laissez-la en pause.',
    confirmCancel: 'Annuler la tâche',
    keep: 'Garder la tâche',
    cancelled:
      'Cette tâche n’est pas allée à son terme et ne prouve rien pour ce qu’elle n’a pas lu.',
    output: {
      untouched: 'Le fichier de sortie est resté tel quel.',
      marked: 'Le fichier de sortie n’est pas un manifeste complet. Sa première ligne le signale.',
      unmarked:
        'Le fichier de sortie a pu être tronqué sans que rien ne l’indique. Ne vous y fiez pas.',
      partial:
        'Le fichier de sortie est partiel\u00a0: il ne liste pas tous les fichiers et il est marqué comme incomplet.',
      whole: 'Le fichier de sortie a été écrit en entier avant l’arrêt de la tâche.'
    },
    pickAgain: 'Rechoisir',
    startAgain: 'Recommencer'
  },
  label: {
    edit: 'Nommer cette tâche',
    purpose: 'Ce nom figure dans Tâches, dans les rapports et dans leur nom de fichier.',
    field: 'Nom',
    example: 'Mariage, carte 3',
    save: 'Enregistrer'
  },
  footnotes: {
    emptyFolders: (n, side) =>
      count(n, 'dossier vide', 'dossiers vides') + (side ? ` à ${SIDE[side]}` : ''),
    manifestsLeftOut: n =>
      count(n, 'manifeste de ce dossier écarté', 'manifestes de ce dossier écartés'),
    more: n => `et ${count(n, 'autre', 'autres')}`,
    answers: {
      saidDifferentPlaces: 'Vous avez indiqué que les deux côtés sont à des endroits différents.',
      saidSameFolder:
        'Vous avez rechoisi un dossier pour reprendre, en indiquant que c’est bien le même.',
      saidSeparateDrives: 'Vous avez indiqué que chaque dossier est sur un disque distinct.',
      saidOffOriginalDrive:
        'Vous avez indiqué que des sauvegardes partagent un disque, autre que celui de l’original.',
      saidListedDrive:
        'Vous avez indiqué si chaque sauvegarde est sur le disque que décrit le manifeste.',
      saidSameDrive: 'Vous avez indiqué qu’une sauvegarde est sur le disque de l’original.'
    }
  },
  hashJob: {
    to: output => `vers ${output}`,
    totalRead: 'Total lu',
    share: 'Partager',
    verify: 'Vérifier',
    backupHint: 'Ces fichiers sont-ils tous sur un autre disque\u00a0?',
    extendHint: 'Ne lire que ce qui s’est ajouté',
    lists: { skipped: 'Fichiers ignorés', gone: 'Fichiers disparus' },
    status: { kept: 'Conservé', hashed: 'Calculé', gone: 'Disparu', skipped: 'Ignoré' }
  },
  results: {
    summary: 'Résumé',
    filter: 'Filtre',
    filters: { differences: 'Différences', all: 'Tout', noCopy: 'Sans copie' },
    search: 'Chercher un chemin',
    endSearch: 'Fermer la recherche',
    loading: 'Chargement des résultats',
    showMore: 'Afficher la suite',
    showAll: n => `Tout afficher (${number(n)})`,
    folder: (name, n, status) => `Dossier ${name}, ${count(n, 'élément', 'éléments')}, ${status}`,
    none: 'Aucune différence.',
    noneProven: 'Aucune différence dans ce qui a été comparé.',
    noneYet: 'Aucune différence pour l’instant.',
    noneOfKind: 'Aucun fichier à afficher.',
    noneFound: 'Aucun chemin ne correspond.',
    noneFoundYet: 'Aucun chemin ne correspond pour l’instant.',
    notAllReached: 'La tâche n’a pas parcouru tous les fichiers.',
    widen: 'Choisissez Tout pour parcourir tous les fichiers.',
    matched: (n, read) =>
      `${count(n, 'fichier conforme', 'fichiers conformes')}${read === null ? '' : `, ${read} lus`}.`,
    runAgain: 'Relancer',
    findMoved: 'Chercher les fichiers déplacés',
    update: 'Mettre à jour le manifeste',
    showNoCopy: 'Voir les fichiers sans copie',
    suspectMeaning: 'Le contenu a changé sans trace de modification.',
    showSuspects: 'Voir les suspects',
    stripPrefix: 'Comparer sans ce dossier',
    differentPlaces: 'Ce sont deux endroits différents',
    export: 'Exporter',
    saved: name => `Enregistré sous ${name}`,
    share: 'Partager le rapport',
    asPdf: 'Partager en PDF',
    asJson: 'Partager en JSON',
    asText: 'Enregistrer en texte',
    listAll: 'Lister tous les fichiers',
    listAllHint: 'Dans les rapports texte et JSON'
  },
  file: {
    size: 'Taille',
    bytes: n => count(n, 'octet', 'octets'),
    modified: 'Modifié le',
    hash: 'Empreinte',
    compute: 'Calculer les empreintes',
    computing: percent => `Lecture… ${percent}`,
    copyHash: { left: 'Copier l’empreinte de gauche', right: 'Copier l’empreinte de droite' },
    copyPath: 'Copier le chemin',
    copied: 'Copié',
    path: 'Chemin',
    meaning: {
      match: 'Même contenu des deux côtés.',
      leftOnly: 'Rien ne porte ce chemin à droite.',
      rightOnly: 'Rien ne porte ce chemin à gauche.',
      differ: 'Même chemin, contenu différent.',
      error: 'La comparaison n’a pas été possible.'
    },
    suspect:
      'Son contenu a changé, et sa date n’indique pas de modification. Il est peut-être endommagé\u00a0: ouvrez-le, ou restaurez-le depuis une autre copie.',
    listedAs: path => `Le manifeste le liste sous ${path}`,
    edited: 'Il a été modifié après l’enregistrement de son empreinte.',
    noCopy: 'Samesum a cherché le même contenu dans tous les dossiers, sous n’importe quel nom.',
    sameSize: 'Même taille, contenu différent.',
    gone: 'Absent du dossier, mais conservé dans le manifeste.',
    absent: 'Absent de ce côté.',
    noSize: { folder: 'Inconnue', manifest: 'Non indiquée dans un manifeste' },
    noHash: {
      sizesDiffer: 'Non lu\u00a0: les tailles diffèrent déjà.',
      oneSided: 'Non lu\u00a0: il n’y a rien à lui comparer.',
      failed: 'Aucune, à cause de l’erreur ci-dessus.'
    }
  }
};
