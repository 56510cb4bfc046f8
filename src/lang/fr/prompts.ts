import type { prompts as english } from '../en/prompts';

export const prompts: typeof english = {
  queue: {
    title: 'Une autre tâche est en cours',
    body: 'Samesum traite une tâche à la fois. Celle-ci peut démarrer dès que son tour viendra.',
    yes: 'Mettre en attente'
  },
  overwrite: {
    title: 'Remplacer ce fichier\u00a0?',
    body: name => `«\u00a0${name}\u00a0» n’est pas vide. Son contenu actuel sera perdu.`,
    yes: 'Remplacer'
  },
  mediaLocation: {
    title: 'Lire les photos sans altération',
    body: 'Android efface la position inscrite dans les photos et vidéos si l’application ne peut pas la voir, ce qui change leur empreinte. À sa question sur les photos et vidéos, répondez «\u00a0Tout autoriser\u00a0». Rien ne quitte cet appareil.',
    yes: 'Continuer'
  },
  mediaLocationRefused: {
    title: 'Les empreintes peuvent être fausses',
    body: 'Sans cette autorisation, les photos et vidéos peuvent être altérées à la lecture, et Samesum ne peut pas déclarer une copie identique.',
    yes: 'Autoriser l’accès',
    anyway: 'Continuer sans'
  },
  pickAgain: {
    title: {
      folder: 'Choisissez à nouveau le dossier',
      manifest: 'Choisissez à nouveau le manifeste',
      output: 'Recréez le fichier de sortie'
    },
    body: name =>
      `Samesum n’a plus accès à «\u00a0${name}\u00a0». Rebranchez son disque si vous l’avez retiré, puis choisissez-le à nouveau.`,
    forgotten: name =>
      `Un navigateur oublie ses dossiers quand la page se ferme. Choisissez à nouveau «\u00a0${name}\u00a0». Une comparaison repart alors du début, car ce pourrait être une autre copie.`,
    stale: name =>
      `Un navigateur ne voit un dossier que tel qu’il était quand vous l’avez choisi. Choisissez à nouveau «\u00a0${name}\u00a0» pour le vérifier tel qu’il est.`
  },
  wrongPick: {
    title: 'Ce n’est pas le même',
    body: name =>
      `Cette tâche a besoin de «\u00a0${name}\u00a0». Pour autre chose, lancez une nouvelle tâche.`
  }
};
