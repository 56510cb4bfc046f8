import { formats } from '../common/format';
import type { Questions } from '../common/sentences';
import { cite } from './phrases';
import { results } from './results';

const AGAIN = {
  folder: 'Choisissez à nouveau le dossier',
  manifest: 'Choisissez à nouveau le manifeste',
  file: 'Choisissez à nouveau le fichier',
  output: 'Recréez le fichier de sortie'
};

export const prompts: Questions = {
  queue: () => ({
    title: 'Une autre tâche est en cours',
    body: 'Samesum traite une tâche à la fois. Celle-ci peut démarrer dès que son tour viendra.',
    yes: 'Mettre en attente'
  }),
  overwrite: ({ name }) => ({
    title: 'Remplacer ce fichier\u00a0?',
    body: `${cite(name)} n’est pas vide. Son contenu actuel sera perdu.`,
    yes: 'Remplacer'
  }),
  mediaLocation: () => ({
    title: 'Lire les photos sans altération',
    body: `Android efface la position inscrite dans les photos et vidéos si l’application ne peut pas la voir, ce qui change leur empreinte. À sa question sur les photos et vidéos, répondez ${cite('Autoriser')}, ou ${cite('Tout autoriser')} depuis Android 14. Rien ne quitte cet appareil.`,
    yes: 'Continuer'
  }),
  mediaLocationRefused: () => ({
    title: 'Les empreintes peuvent être fausses',
    body: 'Sans cette autorisation, les photos et vidéos peuvent être altérées à la lecture, et Samesum ne peut pas déclarer une copie identique.',
    yes: 'Autoriser l’accès',
    anyway: 'Continuer sans'
  }),
  pickAgain: ({ name, what, why, side }) => ({
    title: (side ? `${results.side[side]}\u00a0: ` : '') + AGAIN[what],
    body: {
      outOfReach: `Samesum n’a plus accès à ${cite(name)}. Rebranchez son disque si vous l’avez retiré, puis choisissez-le à nouveau.`,
      forgotten: `Un navigateur perd un choix quand la page se ferme, ou quand l’élément est modifié, déplacé ou débranché. Choisissez à nouveau ${cite(name)}.`,
      stale: `Un navigateur ne voit un ${what === 'folder' ? 'dossier' : 'fichier'} que tel qu’il était quand vous l’avez choisi. Choisissez à nouveau ${cite(name)} pour le vérifier tel qu’il est.`
    }[why],
    yes: what === 'output' ? 'Créer' : 'Choisir'
  }),
  sameFolder: ({ name }) => ({
    title: 'Est-ce bien le même dossier\u00a0?',
    body: `Un navigateur ne distingue pas ${cite(name)} d’une de ses copies. Si c’est celui que cette tâche lisait, les fichiers déjà traités n’ont pas à être relus.`,
    yes: 'Oui, le même dossier',
    anyway: 'Tout relire'
  }),
  otherPick: ({ name, picked }) => ({
    title: 'Utiliser celui-ci à la place\u00a0?',
    body: `La tâche précédente lisait ${cite(name)}, et vous avez choisi ${cite(picked)}. Continuez s’il a été renommé, déplacé ou vidé depuis.`,
    yes: 'Utiliser celui-ci'
  }),
  differentPlaces: ({ names: [left, right] }) => ({
    title: 'Sont-ils à des endroits différents\u00a0?',
    body: `${left === right ? `Les deux côtés s’appellent ${cite(left)}` : `${cite(left)} et ${cite(right)} sont peut-être deux vues du même endroit`}, et Samesum ne peut pas les situer. Tout est conforme à soi-même\u00a0: ne continuez que si l’un est l’original et l’autre sa copie. Le rapport consigne votre réponse.`,
    yes: 'Oui, deux endroits'
  }),
  separateDrives: ({ names }) => ({
    title: 'Sont-ils sur des disques distincts\u00a0?',
    body: `Samesum ne sait pas sur quels disques sont ${formats.fr.list(names.map(cite))}. Une copie sur le disque de l’original serait formatée avec lui, et deux copies sur un même disque comptent pour une. Le rapport consigne votre réponse.`,
    yes: 'Oui, disques distincts',
    anyway: 'Non, un disque est partagé'
  }),
  offOriginalDrive: ({ name }) => ({
    title: 'L’original a-t-il son propre disque\u00a0?',
    body: `Si une sauvegarde est sur le disque qui contient ${cite(name)}, formater ce disque efface les deux.`,
    yes: 'Oui, son propre disque',
    anyway: 'Non, une sauvegarde y est'
  }),
  offListedDrive: ({ name, backup }) => ({
    title: 'Sauvegarde sur un autre disque\u00a0?',
    body: `Si ${cite(backup)} est sur la carte ou le disque d’où vient ${cite(name)}, le formatage l’effacerait aussi. Un manifeste ne dit pas de quel disque il vient.`,
    yes: 'Oui, sur un autre disque',
    anyway: 'Non, sur ce même disque'
  }),
  deleteUnmarked: ({ name }) => ({
    title: 'Son manifeste est peut-être tronqué',
    body: `${cite(name)} était en cours d’écriture quand cette tâche s’est arrêtée, et peut sembler entier alors qu’il lui manque des fichiers. Reprenez ou annulez la tâche pour y remédier. Si vous la supprimez, supprimez aussi ce fichier.`,
    yes: 'Supprimer quand même'
  }),
  wrongPick: ({ name }) => ({
    title: 'Ce n’est pas le même',
    body: `Cette tâche a besoin de ${cite(name)}. Pour autre chose, lancez une nouvelle tâche.`
  })
};
