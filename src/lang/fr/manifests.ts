import type {
  ChecksumProblem,
  FileProblem,
  ManifestFailure,
  ManifestNotice,
  ManifestSide,
  OtherAlgorithm
} from '@/types';
import { formats } from '../common/format';
import {
  isAlgorithm,
  say,
  type ByKind,
  type Findings,
  type LineProblems
} from '../common/sentences';
import { cite, SIDE } from './phrases';

const { count } = formats.fr;

const ofSide = (side: ManifestSide) => (side ? ` de ${SIDE[side]}` : '');
const label = (side: ManifestSide) => `Manifeste${ofSide(side)}\u00a0:`;

const LINE: LineProblems = {
  malformed: 'n’est pas une ligne d’empreinte',
  encoding: 'n’est pas en UTF-8. Enregistrez le manifeste en UTF-8',
  noName: 'a une empreinte mais pas de nom de fichier',
  badEscape: 'contient un échappement que les outils d’empreintes n’écrivent pas',
  carriageReturns:
    'réunit des lignes terminées par CR seul. Enregistrez le manifeste en LF ou CRLF',
  shortChecksum: 'n’a que 8 chiffres, comme CRC32 ou XXH32, que Samesum ne vérifie pas',
  badChecksum: 'n’a pas, à l’endroit prévu, d’empreinte hexadécimale valide d’un algorithme connu',
  badRow: 'ne suit pas les colonnes de l’en-tête',
  shortened: 'a été tronquée pour tenir dans une fenêtre. Enregistrez la liste avec Export-Csv',
  piece: 'porte l’empreinte d’un morceau de fichier',
  brokenXml: 'est la dernière lisible, car le XML est abîmé ou tronqué',
  entity: 'utilise une entité XML, que Samesum ne développe pas'
};

const FILE: Record<Exclude<FileProblem, OtherAlgorithm>, string> = {
  unfinished: 'La tâche qui l’écrivait n’est pas allée à son terme',
  malformed: 'Aucune ligne ne porte une empreinte hexadécimale et un nom de fichier',
  encoding: 'Ce n’est pas du texte UTF-8',
  noName: 'L’empreinte n’a pas de nom de fichier',
  badEscape: 'Ses noms contiennent des échappements que les outils d’empreintes n’écrivent pas',
  carriageReturns: 'Ses lignes se terminent par CR seul, et non par LF ou CRLF',
  shortChecksum:
    'Ses empreintes n’ont que 8 chiffres, comme CRC32 ou XXH32, que Samesum ne vérifie pas',
  badChecksum: 'Ses empreintes ne sont pas des valeurs hexadécimales valides d’un algorithme connu',
  badRow: 'Ses lignes ne suivent pas les colonnes de son en-tête',
  shortened:
    'Ses colonnes ont été tronquées pour tenir dans une fenêtre. Enregistrez la liste avec Export-Csv',
  piece: 'Ses empreintes portent sur des morceaux de fichiers',
  brokenXml: 'Son XML est abîmé ou tronqué',
  entity: 'Il utilise des entités XML, que Samesum ne développe pas',
  unknownLayout:
    'Il semble contenir des empreintes, mais dans des colonnes ou une disposition que Samesum ne connaît pas. Un tableau doit avoir un en-tête qui nomme une colonne de chemins et une colonne d’empreintes',
  noChecksums: 'Il ne donne d’empreinte pour aucun fichier'
};

const CHECK_ONE_FILE = ` Pour comparer un seul fichier à une empreinte, utilisez ${cite('Vérifier un fichier')}.`;
const NEXT_STEP: Partial<Record<FileProblem, string>> = {
  malformed: CHECK_ONE_FILE,
  encoding: CHECK_ONE_FILE,
  noName: CHECK_ONE_FILE,
  unknownLayout: CHECK_ONE_FILE
};

const CHECKED = 'Samesum vérifie SHA-256, SHA-512, SHA-1, MD5 et XXH64.';

export const checksumProblems: ByKind<ChecksumProblem> = {
  empty: () => 'Il n’y a aucun texte à lire.',
  notHex: () => 'Une empreinte ne contient que les chiffres de 0 à 9 et les lettres de a à f.',
  several: () =>
    'Ce texte semble contenir plusieurs empreintes. Donnez-en une seule, sur une ligne.',
  length: ({ digits }) =>
    `Ce texte compte ${count(digits, 'chiffre', 'chiffres')}. Samesum vérifie les empreintes de 16, 32, 40, 64 ou 128 chiffres.`,
  wrongLength: ({ algorithm, digits }) =>
    `Ce texte compte ${count(digits, 'chiffre', 'chiffres')}, ce qui n’est pas la longueur d’une empreinte ${algorithm}.`,
  otherAlgorithm: ({ algorithm }) => `C’est une empreinte ${algorithm}. ${CHECKED}`
};

export const manifests: Findings<ManifestNotice, ManifestFailure> = {
  notice: {
    badLine: ({ side, line, problem }) =>
      `${label(side)} la ligne ${line} ${isAlgorithm(problem) ? `ressemble à du ${problem}, pas à du SHA-256` : LINE[problem]}.`,
    moreBadLines: notice =>
      `${label(notice.side)} ${count(notice.count, 'autre ligne est mal formée', 'autres lignes sont mal formées')}.`,
    duplicate: ({ side, path, lines }) =>
      `${label(side)} les lignes ${lines[0]} et ${lines[1]} font doublon pour ${path}. La dernière est retenue.`,
    conflict: ({ side, path, lines }) =>
      lines[0] === lines[1]
        ? `${label(side)} la ligne ${lines[0]} donne des empreintes contradictoires pour ${path}. La dernière est retenue.`
        : `${label(side)} les lignes ${lines[0]} et ${lines[1]} se contredisent pour ${path}. La dernière est retenue.`,
    moreDuplicates: notice =>
      `${label(notice.side)} ${count(notice.count, 'autre ligne fait doublon', 'autres lignes font doublon')}.`,
    moreConflicts: notice =>
      `${label(notice.side)} ${count(notice.count, 'autre ligne est contradictoire', 'autres lignes sont contradictoires')}.`,
    incompleteManifest: ({ side }) =>
      `Le manifeste${ofSide(side)} est incomplet, car la tâche qui l’a écrit a été annulée ou a ignoré des fichiers.`,
    signatureUnchecked: ({ side }) =>
      `Le manifeste${ofSide(side)} est signé. Sa signature n’a pas été vérifiée.`,
    uncheckedAlgorithm: ({ side, line, algorithm }) =>
      `${label(side)} la ligne ${line} est la première à ne donner un fichier qu’en ${algorithm}, que Samesum ne vérifie pas.`,
    nestedLists: ({ side }) =>
      `Le manifeste${ofSide(side)} renvoie, pour certains sous-dossiers, à leurs propres listes, qui n’ont pas été lues. Comparez chacun à la liste de son dossier ${cite('ascmhl')}.`,
    maybeOtherAlgorithm: ({ side }) =>
      `Tous les chemins communs diffèrent. La liste de ${SIDE[side]} utilise peut-être un autre algorithme aux empreintes de même longueur, comme BLAKE3, SHA-3 ou XXH128.`,
    changedOrOtherAlgorithm: () =>
      'Une seule empreinte a été comparée, et elle diffère. Soit ce fichier a changé, soit la liste utilise un autre algorithme aux empreintes de même longueur.',
    maybeExtraColumn: ({ side }) =>
      `Aucun chemin du manifeste de ${SIDE[side]} n’a été trouvé. Ses lignes ont peut-être une colonne ou une marque étrangère au nom, comme une taille ou le ${cite('U')} de shasum -U.`,
    maybeNotTheBag: ({ side }) =>
      `Aucun chemin du manifeste de ${SIDE[side]} n’a été trouvé. Il appartient à un paquet BagIt. Comparez-le au dossier qui contient ${cite('data')}.`,
    prefixStripped: ({ side, prefix }) =>
      `Le manifeste${ofSide(side)} a été comparé sans ${cite(prefix)}.`
  },
  failure: {
    notAManifest: 'Ce n’est pas un manifeste d’empreintes.',
    otherAlgorithm: 'Ce n’est pas un manifeste d’empreintes.',
    noCommonAlgorithm: 'Ces listes n’ont aucun algorithme en commun',
    notPlainSha256: 'Cette liste ne peut être ni complétée ni mise à jour',
    notAChecksum: 'Cette empreinte est inutilisable',
    lineTooLong: 'Une ligne du manifeste est trop longue',
    flawedManifest: 'Ce manifeste ne peut être ni complété ni mis à jour',
    prefixCollision: 'Ce préfixe ne peut pas être retiré'
  },
  advice: {
    notAManifest: ({ name, problem, forOneFile }) =>
      `${isAlgorithm(problem) ? `Ces empreintes ressemblent à du ${problem}, pas à du SHA-256` : FILE[problem]} (${name}).${(!forOneFile && NEXT_STEP[problem]) || ''}`,
    otherAlgorithm: ({ name, algorithm }) =>
      `Ces empreintes ressemblent à du ${algorithm} (${name}). ${CHECKED}`,
    noCommonAlgorithm: ({ left, right }) =>
      `Des empreintes ${left.join(' ou ')} ne se comparent pas à des empreintes ${right.join(' ou ')}. Comparez plutôt chaque liste au dossier.`,
    notPlainSha256: ({ name }) =>
      `${cite(name)} n’est pas un simple manifeste SHA-256 de bout en bout, et Samesum n’en écrit pas d’autre. Comparez-le au dossier, puis recalculez les empreintes du dossier.`,
    notAChecksum: ({ problem }) => say(checksumProblems, problem),
    lineTooLong: ({ name, line }) =>
      `Dans ${cite(name)}, la ligne ${line} dépasse la limite de 64 Kio.`,
    flawedManifest: ({ name, line }) =>
      `Dans ${cite(name)}, la ligne ${line} est mal formée ou en contredit une autre. Corrigez-la d’abord, pour ne perdre aucune ancienne empreinte.`,
    prefixCollision: ({ name, line }) =>
      `Seuls certains chemins de ${cite(name)} le portent, et sans lui la ligne ${line} désignerait le même fichier qu’une autre.`
  }
};
