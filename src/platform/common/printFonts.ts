import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Asset } from 'expo-asset';

const FACES = [
  { family: 'Montserrat', weight: 500, file: Montserrat_500Medium },
  { family: 'Montserrat', weight: 600, file: Montserrat_600SemiBold },
  { family: 'Montserrat', weight: 700, file: Montserrat_700Bold },
  { family: 'JetBrains Mono', weight: 400, file: JetBrainsMono_400Regular }
];

/** Gives the app's typefaces to a page for printing, which is laid out apart from the app. */
export async function withPrintFonts(
  html: string,
  urlOf: (font: Asset) => string | Promise<string>
): Promise<string> {
  const rules = FACES.map(async ({ family, weight, file }) => {
    const url = await urlOf(Asset.fromModule(file));
    // With `swap`, a page that is printed before a typeface has loaded still has its text.
    return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url("${url}") }`;
  });
  return `${html}<style>${(await Promise.all(rules)).join('\n')}</style>`;
}
