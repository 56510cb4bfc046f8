import { formats } from '../common/format';
import type { report as english } from '../en/report';

const { count } = formats.fr;

export const report: typeof english = {
  title: 'Rapport de comparaison Samesum',
  fileName: title => `Rapport ${title}`,
  unfinished: state =>
    `INACHEVÉ (${state})\u00a0: cette comparaison n’est pas allée à son terme et ne prouve rien pour les autres fichiers.`,
  field: (label, value) => `${label}\u00a0: ${value}`,
  bytes: n => count(n, 'octet', 'octets'),
  time: 'Date',
  verdict: 'Verdict',
  warnings: 'Avertissements',
  differences: 'Différences',
  allFiles: 'Fichiers',
  noDifferences: 'Aucune différence.',
  noneSoFar: 'Aucun des fichiers comparés ne diffère.',
  more: n => `${count(n, 'autre figure', 'autres figurent')} dans les rapports texte et JSON.`
};
