import type { ManifestFailure, ManifestNotice } from '@/types';
import { formats } from '../common/format';
import { isAlgorithm, type Findings, type LineProblems } from '../common/sentences';
import { cite, SIDE } from './phrases';

const { count } = formats.fr;

const MANIFEST = { left: 'Manifeste de gauche\u00a0:', right: 'Manifeste de droite\u00a0:' };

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

export const manifests: Findings<ManifestNotice, ManifestFailure> = {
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
    prefixStripped: ({ side, prefix }) =>
      `Le manifeste de ${SIDE[side]} a été comparé sans ${cite(prefix)}.`
  },
  failure: {
    notAManifest: 'Ce n’est pas un manifeste d’empreintes.',
    lineTooLong: 'Une ligne du manifeste est trop longue',
    flawedManifest: 'Ce manifeste ne peut pas être complété',
    prefixCollision: 'Ce préfixe ne peut pas être retiré'
  },
  advice: {
    notAManifest: ({ name, problem }) =>
      `${isAlgorithm(problem) ? `Ces empreintes ressemblent à du ${problem}, pas à du SHA-256` : FILE[problem]} (${name}).`,
    lineTooLong: ({ name, line }) =>
      `Dans ${cite(name)}, la ligne ${line} dépasse la limite de 64 Kio.`,
    flawedManifest: ({ name, line }) =>
      `Dans ${cite(name)}, la ligne ${line} est mal formée ou en contredit une autre. Corrigez-la d’abord, pour ne perdre aucune ancienne empreinte.`,
    prefixCollision: ({ name, line }) =>
      `Seuls certains chemins de ${cite(name)} le portent, et sans lui la ligne ${line} désignerait le même fichier qu’une autre.`
  }
};
