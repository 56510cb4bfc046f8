import { formats } from '../common/format';
import type { fileScreens as english } from '../en/fileScreens';

const { number } = formats.fr;

export const fileScreens: typeof english = {
  purpose: 'Affiche le SHA-256 d’un fichier, et le compare à une empreinte ou à une liste.',
  anyTime: 'Donnez l’empreinte maintenant, ou une fois le fichier choisi.',
  pick: 'Choisir un fichier',
  another: 'Vérifier un autre fichier',
  paste: 'Coller une empreinte',
  pickList: 'Choisir une liste',
  field: 'Empreinte',
  kinds: 'SHA-256, SHA-512, SHA-1, MD5 ou XXH64',
  readAs: algorithm => `Lue comme ${algorithm}`,
  use: 'Valider',
  forget: 'Retirer',
  own: algorithm => `${algorithm} de ce fichier`,
  copy: algorithm => `Copier le ${algorithm}`,
  share: 'Partager l’empreinte',
  copyExpected: 'Copier l’empreinte attendue',
  pasted: algorithm => `${algorithm} attendu, tel que collé`,
  listed: (list, line) => `Attendu, selon ${list}${line === null ? '' : `, ligne ${number(line)}`}`,
  list: 'Liste',
  listedAs: 'Nom dans la liste',
  otherName: 'La liste n’a pas le nom de ce fichier, mais elle a son empreinte sous un autre nom.',
  differs:
    'Le fichier est abîmé ou incomplet, ou l’empreinte est celle d’un autre fichier, d’une autre version ou d’un autre algorithme.',
  notListed: 'La liste n’a ni le nom de ce fichier ni son empreinte. Essayez une autre liste.'
};
