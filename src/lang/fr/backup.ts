import { MAX_BACKUPS } from '@/engine';
import type { Amount, BackupFailure, BackupNotice } from '@/types';
import { formats } from '../common/format';
import { printable } from '../common/printable';
import type { Findings } from '../common/sentences';
import type { backup as english } from '../en/backup';
import { cite } from './phrases';

const { count, bytes, number } = formats.fr;

const TIMES = ['', '', ' deux fois', ' trois fois', ' quatre fois'];

const amount = ({ files, bytes: size }: Amount) =>
  count(files, 'fichier', 'fichiers') + (size === null ? '' : `, ${bytes(size)}`);

export const backup: typeof english = {
  backedUp: (drives, asOf) => `Sauvegardé${TIMES[drives]}${asOf ? ` (état du ${asOf})` : ''}`,
  missing: n => `Il manque ${count(n, 'fichier', 'fichiers')}`,
  sameDrive: 'Copié, sur le même disque',
  noBackup: 'Aucune sauvegarde vérifiée',
  nothing: 'Rien à chercher',
  amount,
  standing: ({ found, missing }) =>
    missing.files > 0
      ? `Il manque ${amount(missing)}`
      : found === 1
        ? 'Contient le fichier'
        : `Contient les ${number(found)} fichiers`,
  layout: ({ folder, folders, renamed }) =>
    [
      folder
        ? `dans ${printable(folder.slice(0, -1))}`
        : folders > 1 && `dans ${number(folders)} dossiers`,
      renamed > 0 && 'renommés'
    ]
      .filter(Boolean)
      .join(', '),
  empty: n =>
    `${count(n, 'fichier vide n’a pas été cherché', 'fichiers vides n’ont pas été cherchés')}.`,
  reason: {
    absent: name => `Absent de ${name}`,
    partlyUnread: name => `Introuvable dans ${name}, dont une partie est illisible`,
    otherContent: name => `${name} a ce nom avec un autre contenu`,
    unreadable: name => `${name} a ce nom, mais le fichier est illisible`,
    otherDrive: name => `${name} n’a ce nom que sur un autre disque, monté à l’intérieur`,
    sameFile: name => `${name} contient le fichier lui-même, pas une copie`
  }
};

export const backupFindings: Findings<BackupNotice, BackupFailure> = {
  notice: {
    originalChanged: ({ dropped }) =>
      'L’original a changé depuis sa lecture, ou n’a pas de dates qui permettent de le savoir, donc ceci est un nouveau contrôle. Le précédent reste dans Tâches.' +
      (dropped.length > 0
        ? ` Hors d’atteinte, à ajouter de nouveau\u00a0: ${dropped.join(', ')}.`
        : ''),
    onOriginalDrive: ({ name }) =>
      `${cite(name)} est sur le disque de l’original, et serait formaté avec lui.`,
    listedDriveUnknown: ({ name }) =>
      `${cite(name)} ne dit pas quel disque il décrit. Avant de formater ce disque, vérifiez qu’aucune sauvegarde citée ici ne s’y trouve.`,
    sharedDrive: ({ names }) =>
      `${cite(names[0])} et ${cite(names[1])} sont sur un même disque et comptent pour une seule sauvegarde.`,
    onlySystemFilesMissing: () =>
      'Tous les fichiers manquants sont des fichiers système, que les ordinateurs et les téléphones déposent d’eux-mêmes sur les disques.',
    noChecksumMatches: ({ name }) =>
      `Aucun fichier ne correspond à une empreinte de ${cite(name)}. Si ses fichiers sont censés être là, cette liste utilise peut-être un autre algorithme aux empreintes de même longueur, comme BLAKE3, SHA-3 ou XXH128.`,
    unreadInBackup: notice =>
      `Dans ${cite(notice.name)}, ${count(notice.count, 'fichier ou dossier est illisible et pourrait', 'fichiers ou dossiers sont illisibles et pourraient')} contenir ce qui manque.`
  },
  failure: {
    backupsOverlap: 'Deux sauvegardes se recouvrent',
    backupIsOriginal: 'La sauvegarde est l’original',
    cannotSaveList: 'Cette liste ne peut pas donner de manifeste',
    pickOutdated: 'L’original a changé',
    tooManyOriginals: 'Trop de fichiers pour un contrôle',
    tooManyBackups: 'Trop de sauvegardes'
  },
  advice: {
    backupsOverlap: ({ names }) =>
      `${cite(names[0])} et ${cite(names[1])} sont le même dossier, ou l’un contient l’autre. Une copie compterait deux fois\u00a0: n’en gardez qu’un.`,
    backupIsOriginal: ({ name }) =>
      `${cite(name)} est le même dossier que l’original, et un fichier n’est jamais sa propre copie.`,
    cannotSaveList: ({ name }) =>
      `Samesum n’écrit que du SHA-256, et ${cite(name)} contient d’autres empreintes.`,
    pickOutdated: ({ name }) =>
      `Un navigateur ne voit ${cite(name)} que tel qu’il était quand vous l’avez choisi. Reprenez, et choisissez-le à nouveau pour un nouveau contrôle.`,
    tooManyOriginals: ({ name, limit }) =>
      `${cite(name)} a trop de fichiers pour la mémoire d’un contrôle, dont la limite est ici de ${number(limit)}. Contrôlez-le en plusieurs parties.`,
    tooManyBackups: () => `Un contrôle porte sur ${MAX_BACKUPS} sauvegardes au plus.`
  }
};
