import Ionicons from '@expo/vector-icons/Ionicons';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Oswald_400Regular } from '@expo-google-fonts/oswald/400Regular';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';

import { fonts } from './theme';

/** The argument for `useFonts`. Importing by weight keeps unused font files out of the bundle. */
export const fontAssets = {
  [fonts.regular]: Oswald_400Regular,
  [fonts.medium]: Oswald_500Medium,
  [fonts.display]: BarlowCondensed_700Bold,
  ...Ionicons.font,
};
