import cyrillicExtended from '@fontsource-variable/inter/files/inter-cyrillic-ext-wght-normal.woff2';
import cyrillic from '@fontsource-variable/inter/files/inter-cyrillic-wght-normal.woff2';
import extra from '@fontsource-variable/inter/files/inter-extra-wght-normal.woff2';
import greekExtended from '@fontsource-variable/inter/files/inter-greek-ext-wght-normal.woff2';
import greek from '@fontsource-variable/inter/files/inter-greek-wght-normal.woff2';
import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import vietnamese from '@fontsource-variable/inter/files/inter-vietnamese-wght-normal.woff2';
import { Asset } from 'expo-asset';

import { fonts } from '~/constants/theme';

const WEIGHTS = {
  [fonts.regular]: '400',
  [fonts.medium]: '500',
  [fonts.semibold]: '600',
  [fonts.bold]: '700',
};

/** A browser fetches one when a text needs it, and tries the later ones first. */
const SUBSETS = [
  [extra, 'U+2000-2BFF'],
  [cyrillicExtended, 'U+460-52F'],
  [cyrillic, 'U+400-4FF, U+2116'],
  [greekExtended, 'U+1F00-1FFF'],
  [greek, 'U+370-3FF'],
  [latinExtended, 'U+100-36F, U+1D00-1EFF, U+20A0-20BF'],
  [vietnamese, 'U+1EA0-1EF9'],
  [latin, 'U+0-FF, U+131, U+152-153, U+2BB-327, U+2000-206F, U+20AC, U+2122-2212'],
] as const;

/** Waits for Latin letters only, which are one file for every weight. */
export async function loadTypeface(): Promise<void> {
  for (const [family, weight] of Object.entries(WEIGHTS))
    for (const [file, unicodeRange] of SUBSETS) {
      const source = `url("${Asset.fromModule(file).uri}")`;
      document.fonts.add(new FontFace(family, source, { weight, unicodeRange, display: 'swap' }));
    }
  await Promise.all(Object.keys(WEIGHTS).map((family) => document.fonts.load(`1em ${family}`)));
}
