import { MAX_DEPTH, MAX_ENTRIES, SIDES } from '@/engine';
import { formats } from '../common/format';
import type { Causes, Sentences } from '../common/sentences';
import { backupFindings } from './backup';
import { manifests } from './manifests';
import { cite, SIDE } from './phrases';

const { count, moment, number, plural } = formats.fr;

const namesIn = ({ count: total, paths }: { count: number; paths: string[] }) =>
  paths.join(', ') +
  (total > paths.length ? ` et ${count(total - paths.length, 'autre', 'autres')}` : '');

const cause: Causes = {
  unreadable: 'n’a pas pu être lu',
  vanished: 'a disparu avant d’être lu',
  permission: 'l’accès en lecture a été refusé',
  changed: 'a changé pendant sa lecture',
  special: 'est un lien, un périphérique ou un tube, qui n’est pas ouvert',
  badName: 'a un nom qui n’est pas de l’UTF-8 valide ou ne peut pas figurer dans un chemin',
  duplicateName: 'porte le même nom qu’un autre élément du même dossier',
  failedInList: 'est marqué en échec dans la liste, dont l’empreinte est celle d’un fichier abîmé',
  noChecksum: 'est listé sans empreinte que Samesum puisse vérifier',
  parentUnlisted: 'se trouve dans un dossier qui n’a pas pu être parcouru'
};

export const sentences: Sentences = {
  cause,
  note: {
    failed: note => `${cause[note.cause]} (à ${SIDE[note.side]})`,
    letterCase: ({ path }) => `le nom ne diffère de ${path} que par la casse`,
    unicodeForm: ({ path }) => `le nom ne diffère de ${path} que par sa forme Unicode`,
    outerSpace: ({ path }) =>
      `le nom ne diffère de ${cite(path)} que par une espace au début ou à la fin`,
    separator: ({ path }) => `le nom ne diffère de ${path} que par \\ au lieu de /`,
    moved: ({ path }) => `même contenu que ${path}`,
    duplicate: ({ path }) => `sans copie propre de l’autre côté, mais c’est un doublon de ${path}`
  },
  notice: {
    ...manifests.notice,
    ...backupFindings.notice,
    leadingFolder: ({ prefixes }) =>
      SIDES.filter(side => prefixes[side])
        .map(
          side =>
            `Chaque chemin du manifeste de ${SIDE[side]} commence par ${cite(prefixes[side])}.`
        )
        .concat('Comparez sans ce dossier de tête pour aligner les deux côtés.')
        .join(' '),
    deeperFolder: ({ side, prefix }) =>
      `À ${SIDE[side]}, les fichiers semblent être dans ${cite(prefix)}. Choisissez ce dossier pour aligner les deux côtés.`,
    hiddenLeftOut: notice =>
      `${count(notice.count, 'fichier ou dossier caché a été écarté', 'fichiers ou dossiers cachés ont été écartés')}.`,
    systemLeftOut: notice =>
      `${count(notice.count, 'fichier ou dossier système a été écarté', 'fichiers ou dossiers système ont été écartés')}.`,
    onlySystemFilesDiffer: () =>
      'Toutes les différences sont des fichiers système, que les ordinateurs et les téléphones déposent d’eux-mêmes sur les disques.',
    maybeSameSource: () =>
      'Les deux côtés ont partout les mêmes noms, tailles et dates. Le même dossier ou fichier a peut-être été choisi deux fois.',
    discardedFilesDiffer: notice =>
      `${count(notice.count, 'différence est un fichier récupéré ou supprimé', 'différences sont des fichiers récupérés ou supprimés')}, dans ${formats.fr.list(notice.folders)}. Regardez-y avant de formater\u00a0: de tels dossiers peuvent contenir vos photos. Les autres différences éventuelles sont des fichiers système.`,
    outsideList: notice =>
      `${count(notice.count, 'fichier que la liste ne couvre pas a été écarté', 'fichiers que la liste ne couvre pas ont été écartés')}.`,
    manifestsLeftOut: notice =>
      `${count(notice.count, 'manifeste de ce dossier a été écarté', 'manifestes de ce dossier ont été écartés')}\u00a0: ${namesIn(notice)}`,
    emptyFolders: notice =>
      `${count(notice.count, 'dossier vide', 'dossiers vides')}${notice.side ? ` à ${SIDE[notice.side]}` : ''}\u00a0: ${namesIn(notice)}`,
    keptChanging: () =>
      'Des fichiers n’ont cessé de changer pendant la lecture. Relancez quand plus rien n’écrit dans le dossier.',
    saidDifferentPlaces: () =>
      'Samesum n’a pas pu situer les deux côtés. L’utilisateur a indiqué qu’ils sont à des endroits différents.',
    saidSeparateDrives: () =>
      'Samesum n’a pas pu distinguer les disques. L’utilisateur a indiqué que chaque dossier est sur un disque distinct.',
    saidOffOriginalDrive: () =>
      'Samesum n’a pas pu distinguer les disques. L’utilisateur a indiqué que des sauvegardes partagent un disque, mais pas celui de l’original.',
    saidListedDrive: () =>
      'Un manifeste ne dit pas quel disque il décrit. L’utilisateur a indiqué si chaque sauvegarde est sur ce disque.',
    saidSameDrive: () =>
      'Samesum n’a pas pu distinguer les disques. L’utilisateur a indiqué qu’une sauvegarde est sur le disque de l’original.',
    saidSameFolder: () =>
      'Un dossier a été choisi à nouveau pour reprendre cette tâche. L’utilisateur a indiqué que c’est bien le même.',
    mediaLocationDenied: () =>
      'Les empreintes des photos et vidéos peuvent être fausses. Sans accès à la position des photos, Android peut altérer ces fichiers à la lecture.',
    browserLimits: () =>
      'Un navigateur cache à Samesum les liens, les dossiers illisibles et les noms invalides, et lit la barre inverse d’un nom de dossier comme une barre oblique.',
    moved: ({ pairs, duplicates, noCopy, noCopyRight, unchecked }) =>
      [
        ...[noCopy, noCopyRight].map((n, at) => {
          const [side, other] = at === 0 ? ['gauche', 'droite'] : ['droite', 'gauche'];
          if (n)
            return `${count(n, 'fichier', 'fichiers')} de ${side} ${plural(n, 'est', 'sont')} sans aucune copie à ${other}.`;
          return n === 0 && unchecked === 0 && `Chaque fichier de ${side} a une copie à ${other}.`;
        }),
        `${count(pairs, 'fichier a été déplacé ou renommé', 'fichiers ont été déplacés ou renommés')}.`,
        duplicates > 0 &&
          `${count(duplicates, 'est sans copie propre, mais fait', 'sont sans copie propre, mais font')} doublon avec un autre fichier de droite.`,
        unchecked > 0 &&
          `${count(unchecked, 'élément n’a pas pu être vérifié', 'éléments n’ont pas pu être vérifiés')}.`
      ]
        .filter(Boolean)
        .join(' '),
    hashesReused: ({ time }) =>
      `Les fichiers dont la taille et la date n’ont pas changé depuis le ${moment(time)} n’ont pas été relus.`,
    oldHashesReused: ({ time }) =>
      `Les fichiers conformes ont été lus pour la dernière fois le ${moment(time)}. Relancez pour les vérifier dans leur état actuel.`,
    baseIncomplete: () =>
      'L’ancien manifeste était incomplet. Les fichiers qui lui manquaient ont été lus dans leur état actuel, et ceux qui manquent aussi à ce dossier ne sont pas listés.',
    movedSuspects: notice =>
      `${count(notice.count, 'fichier a suivi son dossier mais a', 'fichiers ont suivi leur dossier mais ont')} un autre contenu, peut-être abîmé. L’ancienne empreinte a été gardée pour\u00a0: ${namesIn(notice)}`,
    extended: ({ added, carried, gone, renamed }) =>
      `${count(added, 'nouveau fichier a été ajouté', 'nouveaux fichiers ont été ajoutés')}. ${count(carried + gone, 'ancienne ligne a été reprise', 'anciennes lignes ont été reprises')}, sans revérifier les anciens fichiers.` +
      (renamed
        ? ` ${count(renamed, 'fichier renommé est listé', 'fichiers renommés sont listés')} sous le nouveau chemin.`
        : '') +
      (gone > 0
        ? ` ${count(gone, 'fichier listé a', 'fichiers listés ont')} disparu du dossier et ${plural(gone, 'reste', 'restent')} dans le manifeste.`
        : '')
  },
  failure: {
    ...manifests.failure,
    ...backupFindings.failure,
    storageGone: 'Le stockage n’est plus disponible',
    diskFull: 'Le disque est plein',
    writeFailed: 'Le fichier n’a pas pu être écrit',
    unreadable: 'Lecture impossible',
    baseMisaligned: 'Ce manifeste ne s’aligne pas sur le dossier',
    outputChanged: 'Le fichier de sortie a changé',
    algorithmUnproven: 'Cette liste n’est peut-être pas en SHA-256',
    nothingToHash: 'Aucune empreinte à calculer',
    stalled: 'Le disque ne répond pas',
    fileChanged: 'Le fichier a changé',
    tooManyEntries: 'Trop de fichiers',
    tooDeep: 'Les dossiers sont trop imbriqués',
    sameSource: 'Les deux côtés sont le même dossier ou fichier',
    outputIsBase: 'La sortie est le manifeste à compléter',
    historyFull: 'Les résultats ne peuvent pas être enregistrés',
    historyDamaged: 'Des résultats enregistrés sont endommagés',
    unexpected: 'Une erreur est survenue'
  },
  advice: {
    ...manifests.advice,
    ...backupFindings.advice,
    storageGone: ({ name }) => `Rebranchez le disque qui contient ${cite(name)}.`,
    diskFull: ({ name }) =>
      `Il n’y a plus de place pour ${cite(name)}. Libérez de l’espace et réessayez.`,
    writeFailed: ({ name }) =>
      `Vérifiez que ${cite(name)} et son disque ne sont ni en lecture seule ni défectueux.`,
    unreadable: ({ name }) =>
      `Vérifiez que ${cite(name)} s’ouvre toujours et que vous y avez accès.`,
    baseMisaligned: ({ name, prefix }) =>
      `Les chemins de ${cite(name)} et ceux du dossier diffèrent de ${cite(prefix)}. Utilisez le dossier d’où partent les chemins du manifeste.`,
    outputChanged: ({ name }) =>
      `${cite(name)} a été modifié entre-temps et a donc été laissé tel quel. La reprise demandera avant de le remplacer.`,
    algorithmUnproven: ({ name }) =>
      `Aucun des fichiers lus n’est conforme à sa ligne de ${cite(name)}. La liste utilise peut-être un autre algorithme, comme BLAKE3, ou ces fichiers ont tous changé. Aucun manifeste n’a été écrit.`,
    nothingToHash: ({ name }) =>
      `Faute de fichier lisible dans ${cite(name)}, aucun manifeste n’a été écrit. Vérifiez que c’est le bon dossier, que son disque est branché et que ses fichiers ne sont pas écartés comme fichiers cachés ou système.`,
    stalled: () =>
      'Rebranchez le disque, ou vérifiez l’application qui le fournit, puis réessayez.',
    fileChanged: ({ name }) =>
      `${cite(name)} a changé ou disparu depuis qu’il a été listé. Relancez la tâche.`,
    tooManyEntries: ({ name }) =>
      `${cite(name)} dépasse la limite de ${number(MAX_ENTRIES)} d’entrées. Traitez ses dossiers un par un.`,
    tooDeep: ({ name }) =>
      `${cite(name)} dépasse la limite de ${number(MAX_DEPTH)} niveaux de dossiers ou de 64 Kio par chemin.`,
    sameSource: () =>
      'Tout est conforme à soi-même. Choisissez l’original d’un côté et sa copie de l’autre.',
    outputIsBase: () =>
      'L’ancien manifeste n’est jamais modifié. Choisissez un nouveau fichier de sortie.',
    historyFull: () =>
      'Libérez de l’espace sur cet appareil ou supprimez d’anciennes tâches, puis reprenez.',
    historyDamaged: () =>
      'Vos fichiers ne sont pas touchés. Relancez la tâche pour retrouver ses résultats.',
    unexpected: ({ detail }) => detail
  }
};
