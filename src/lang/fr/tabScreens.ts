import { formats } from '../common/format';
import type { tabScreens as english } from '../en/tabScreens';

const { count } = formats.fr;

export const tabScreens: typeof english = {
  common: {
    field: (label, value) => `${label}\u00a0: ${value}`,
    ok: 'OK',
    cancel: 'Annuler',
    close: 'Fermer',
    back: 'Retour',
    tryAgain: 'Réessayer',
    includeHidden: 'Inclure les fichiers cachés',
    ignoreSystem: 'Ignorer les fichiers système'
  },
  tabs: { hash: 'Empreintes', compare: 'Comparer', jobs: 'Tâches', settings: 'Réglages' },
  picks: {
    pick: 'Choisir',
    create: 'Créer',
    none: {
      folder: 'Aucun dossier',
      manifest: 'Aucun manifeste',
      file: 'Aucun fichier',
      output: 'Aucun fichier'
    }
  },
  hash: {
    purpose: 'Une empreinte pour chaque fichier d’un dossier.',
    source: 'Dossier source',
    pickSource: 'Choisir le dossier source',
    output: 'Fichier de sortie',
    createOutput: 'Créer le fichier de sortie',
    start: 'Calculer les empreintes'
  },
  extend: {
    title: 'Compléter un manifeste',
    purpose:
      'Seuls les fichiers absents du manifeste sont lus. L’ancien manifeste reste intact et ses fichiers ne sont pas revérifiés.',
    base: 'Ancien manifeste',
    pickBase: 'Choisir l’ancien manifeste',
    start: 'Ajouter les nouveaux fichiers'
  },
  compare: {
    purpose: 'Vérifiez qu’une copie est fidèle à l’original.',
    pick: { left: 'Choisir le côté gauche', right: 'Choisir le côté droit' },
    backup: {
      label: 'Vérifier une sauvegarde',
      hint: 'Toute la carte est-elle sur mes disques\u00a0?'
    },
    oneFile: { label: 'Vérifier un fichier', hint: 'Avec une empreinte ou une liste' },
    swap: 'Inverser',
    start: 'Comparer'
  },
  jobs: {
    none: 'Aucune tâche — commencez dans Empreintes ou Comparer.',
    nonePinned: 'Aucune tâche épinglée',
    howToPin: 'Touchez l’étoile d’une tâche pour la garder ici.',
    howToDelete: 'Balayez ou maintenez une tâche pour la supprimer. Vos fichiers restent intacts.',
    showPinned: 'Afficher seulement les tâches épinglées',
    showAll: 'Afficher toutes les tâches',
    pin: 'Épingler',
    unpin: 'Désépingler',
    delete: 'Supprimer',
    deleted: 'Tâche supprimée',
    undo: 'Rétablir',
    pinnedOnly: hidden =>
      `Tâches épinglées seulement. ${count(hidden, 'autre est masquée', 'autres sont masquées')}.`,
    damaged: 'Tâche endommagée',
    damagedEffect:
      'La fiche de cette tâche est devenue illisible. Vos fichiers ne sont pas touchés.',
    deleteDamaged: 'Supprimer la fiche',
    today: 'Aujourd’hui',
    yesterday: 'Hier',
    pausedAt: percent => `En pause à ${percent}`,
    open: title => `Ouvrir la tâche en cours, ${title}`
  },
  settings: {
    forNewJobs: 'Pour les nouvelles tâches',
    systemFiles: '.DS_Store, Thumbs.db…',
    lineEnding: 'Fin de ligne',
    crlfWarning: 'Certains outils refusent CRLF',
    separator: 'Séparateur',
    alwaysSlash: 'Toujours /',
    accelerated: 'Calcul accéléré',
    slowWarning: 'Sans lui, tout est bien plus lent',
    theme: 'Thème',
    themes: { system: 'Auto', light: 'Clair', dark: 'Sombre' },
    language: 'Langue',
    version: version => `Version ${version}`,
    clear: 'Effacer l’historique',
    clearQuestion: 'Effacer l’historique\u00a0?',
    clearEffect: n =>
      `Cela supprime ${count(n, 'tâche terminée', 'tâches terminées')}. Les tâches épinglées ou inachevées restent, tout comme vos fichiers et manifestes.`,
    nothingToClear: 'Il n’y a rien à effacer. Les tâches épinglées ou inachevées restent toujours.',
    confirmClear: 'Effacer'
  },
  fallback: {
    opening: 'Ouverture de vos tâches…',
    otherTab: 'Samesum fonctionne dans un seul onglet. S’il est ouvert dans un autre, fermez-le.',
    unread: 'Impossible d’ouvrir vos tâches',
    nothingLost: 'Vos fichiers et vos tâches enregistrées ne sont pas touchés.',
    unsaved:
      'Les derniers changements n’ont pas été enregistrés. Libérez de l’espace sur cet appareil.',
    crashed: 'Cet écran ne répond plus',
    notFound: 'Il n’y a rien ici',
    notFoundBody: 'Cette page n’existe pas, ou sa tâche a été supprimée.',
    toJobs: 'Voir les tâches'
  }
};
