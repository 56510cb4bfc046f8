import { SIDES } from '@/engine/job';
import { MAX_DEPTH, MAX_ENTRIES } from '@/engine/limits';
import { formats } from '../format';
import { isAlgorithm, type Causes, type LineProblems, type Sentences } from '../sentences';

const { count, dateAndTime, number, plural } = formats.fr;

const SIDE = { left: 'gauche', right: 'droite' };
const MANIFEST = { left: 'Manifeste de gauche\u00a0:', right: 'Manifeste de droite\u00a0:' };
const cite = (name: string) => `«\u00a0${name}\u00a0»`;

const cause: Causes = {
  unreadable: 'n’a pas pu être lu',
  vanished: 'a disparu avant d’être lu',
  permission: 'l’accès en lecture a été refusé',
  changed: 'a changé pendant sa lecture',
  special: 'est un lien, un périphérique ou un tube, qui n’est pas ouvert',
  badName: 'a un nom qui n’est pas de l’UTF-8 valide ou ne peut pas figurer dans un chemin',
  duplicateName: 'porte le même nom qu’un autre élément du même dossier',
  parentUnlisted: 'se trouve dans un dossier qui n’a pas pu être parcouru'
};

const LINE: LineProblems = {
  malformed: 'n’est pas une ligne d’empreinte',
  encoding: 'n’est pas en UTF-8. Enregistrez le manifeste en UTF-8',
  noName: 'a une empreinte mais pas de nom de fichier',
  badEscape: 'contient un échappement que les outils d’empreintes n’écrivent pas',
  carriageReturns: 'réunit des lignes terminées par CR seul. Enregistrez le manifeste en LF ou CRLF'
};

const FILE = {
  unfinished: 'La tâche qui l’écrivait n’est pas allée à son terme',
  malformed: 'Aucune ligne ne porte une empreinte SHA-256 et un nom de fichier',
  encoding: 'Ce n’est pas du texte UTF-8',
  noName: 'L’empreinte n’a pas de nom de fichier',
  badEscape: 'Ses noms contiennent des échappements que les outils d’empreintes n’écrivent pas',
  carriageReturns: 'Ses lignes se terminent par CR seul, et non par LF ou CRLF'
};

export const sentences: Sentences = {
  cause,
  note: {
    failed: note => `${cause[note.cause]} (à ${SIDE[note.side]})`,
    letterCase: ({ path }) => `le nom ne diffère de ${path} que par la casse`,
    unicodeForm: ({ path }) => `le nom ne diffère de ${path} que par sa forme Unicode`,
    outerSpace: ({ path }) =>
      `le nom ne diffère de ${cite(path)} que par une espace au début ou à la fin`,
    moved: ({ path }) => `même contenu que ${path}`,
    duplicate: ({ path }) => `sans copie propre à droite, mais c’est un doublon de ${path}`
  },
  notice: {
    badLine: ({ side, line, problem }) =>
      `${MANIFEST[side]} la ligne ${line} ${isAlgorithm(problem) ? `ressemble à du ${problem}, pas à du SHA-256` : LINE[problem]}.`,
    moreBadLines: notice =>
      `${MANIFEST[notice.side]} ${count(notice.count, 'autre ligne est mal formée', 'autres lignes sont mal formées')}.`,
    duplicate: ({ side, path, lines }) =>
      `${MANIFEST[side]} les lignes ${lines[0]} et ${lines[1]} font doublon pour ${path}. La dernière est retenue.`,
    conflict: ({ side, path, lines }) =>
      `${MANIFEST[side]} les lignes ${lines[0]} et ${lines[1]} se contredisent pour ${path}. La dernière est retenue.`,
    moreDuplicates: notice =>
      `${MANIFEST[notice.side]} ${count(notice.count, 'autre ligne fait doublon', 'autres lignes font doublon')}.`,
    moreConflicts: notice =>
      `${MANIFEST[notice.side]} ${count(notice.count, 'autre ligne est contradictoire', 'autres lignes sont contradictoires')}.`,
    incompleteManifest: ({ side }) =>
      `Le manifeste de ${SIDE[side]} est incomplet, car la tâche qui l’a écrit a été annulée ou a ignoré des fichiers.`,
    signatureUnchecked: ({ side }) =>
      `Le manifeste de ${SIDE[side]} est signé. Sa signature n’a pas été vérifiée.`,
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
    prefixStripped: ({ side, prefix }) =>
      `Le manifeste de ${SIDE[side]} a été comparé sans ${cite(prefix)}.`,
    hiddenLeftOut: notice =>
      `${count(notice.count, 'fichier ou dossier caché a été écarté', 'fichiers ou dossiers cachés ont été écartés')}.`,
    systemLeftOut: notice =>
      `${count(notice.count, 'fichier ou dossier système a été écarté', 'fichiers ou dossiers système ont été écartés')}.`,
    onlySystemFilesDiffer: () =>
      'Toutes les différences sont des fichiers système, que les ordinateurs et les téléphones déposent d’eux-mêmes sur les disques.',
    maybeSameSource: () =>
      'Les deux côtés ont partout les mêmes noms, tailles et dates. Le même dossier ou fichier a peut-être été choisi deux fois. Pour l’exclure, renommez l’un des deux et comparez de nouveau.',
    mediaLocationDenied: () =>
      'Les empreintes des photos et vidéos peuvent être fausses. Sans accès à la position des photos, Android peut altérer ces fichiers à la lecture.',
    moved: ({ pairs, duplicates, noCopy, unchecked }) =>
      [
        noCopy + unchecked === 0
          ? 'Chaque fichier présent seulement à gauche a une copie à droite.'
          : `${count(noCopy, 'fichier présent seulement à gauche est', 'fichiers présents seulement à gauche sont')} sans aucune copie à droite.`,
        `${count(pairs, 'fichier a été déplacé ou renommé', 'fichiers ont été déplacés ou renommés')}.`,
        duplicates > 0 &&
          `${count(duplicates, 'est sans copie propre, mais fait', 'sont sans copie propre, mais font')} doublon avec un autre fichier de droite.`,
        unchecked > 0 &&
          `${count(unchecked, 'élément n’a pas pu être vérifié', 'éléments n’ont pas pu être vérifiés')}.`
      ]
        .filter(Boolean)
        .join(' '),
    hashesReused: ({ time }) =>
      `Les fichiers de mêmes taille et date que le ${dateAndTime(time)} n’ont pas été relus.`,
    oldHashesReused: ({ time }) =>
      `Les fichiers conformes ont été lus pour la dernière fois le ${dateAndTime(time)}. Relancez pour les vérifier dans leur état actuel.`,
    baseIncomplete: () =>
      'L’ancien manifeste était incomplet. Les fichiers qui lui manquaient ont été lus dans leur état actuel, et ceux qui manquent aussi à ce dossier ne sont pas listés.',
    extended: ({ added, carried, gone }) =>
      `${count(added, 'nouveau fichier a été ajouté', 'nouveaux fichiers ont été ajoutés')}. ${count(carried + gone, 'ancienne ligne a été reprise', 'anciennes lignes ont été reprises')}, sans revérifier les anciens fichiers.` +
      (gone > 0
        ? ` ${count(gone, 'fichier listé a', 'fichiers listés ont')} disparu du dossier et ${plural(gone, 'reste', 'restent')} dans le manifeste.`
        : '')
  },
  failure: {
    storageGone: 'Le stockage n’est plus disponible',
    diskFull: 'Le disque est plein',
    writeFailed: 'Le fichier n’a pas pu être écrit',
    unreadable: 'Lecture impossible',
    notAManifest: 'Ce n’est pas un manifeste d’empreintes.',
    lineTooLong: 'Une ligne du manifeste est trop longue',
    flawedManifest: 'Ce manifeste ne peut pas être complété',
    baseMisaligned: 'Ce manifeste ne s’aligne pas sur le dossier',
    prefixCollision: 'Ce préfixe ne peut pas être retiré',
    outputChanged: 'Le fichier de sortie a changé',
    tooManyEntries: 'Trop de fichiers',
    tooDeep: 'Les dossiers sont trop imbriqués',
    sameSource: 'Les deux côtés sont le même dossier ou fichier',
    outputIsBase: 'La sortie est le manifeste à compléter',
    historyFull: 'Les résultats ne peuvent pas être enregistrés',
    historyDamaged: 'Des résultats enregistrés sont endommagés',
    unexpected: 'Une erreur est survenue'
  },
  advice: {
    storageGone: ({ name }) => `Rebranchez le disque qui contient ${cite(name)}.`,
    diskFull: ({ name }) =>
      `Il n’y a plus de place pour ${cite(name)}. Libérez de l’espace et réessayez.`,
    writeFailed: ({ name }) =>
      `Vérifiez que ${cite(name)} et son disque ne sont ni en lecture seule ni défectueux.`,
    unreadable: ({ name }) =>
      `Vérifiez que ${cite(name)} s’ouvre toujours et que vous y avez accès.`,
    notAManifest: ({ name, problem }) =>
      `${isAlgorithm(problem) ? `Ces empreintes ressemblent à du ${problem}, pas à du SHA-256` : FILE[problem]} (${name}).`,
    lineTooLong: ({ name, line }) =>
      `Dans ${cite(name)}, la ligne ${line} dépasse la limite de 64 Kio.`,
    flawedManifest: ({ name, line }) =>
      `Dans ${cite(name)}, la ligne ${line} est mal formée ou en contredit une autre. Corrigez-la d’abord, pour ne perdre aucune ancienne empreinte.`,
    baseMisaligned: ({ name, prefix }) =>
      `Les chemins de ${cite(name)} et ceux du dossier diffèrent de ${cite(prefix)}. Utilisez le dossier d’où partent les chemins du manifeste.`,
    prefixCollision: ({ name, line }) =>
      `Seuls certains chemins de ${cite(name)} le portent, et sans lui la ligne ${line} désignerait le même fichier qu’une autre.`,
    outputChanged: ({ name }) =>
      `${cite(name)} a été modifié entre-temps et a donc été laissé tel quel. La reprise demandera avant de le remplacer.`,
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
