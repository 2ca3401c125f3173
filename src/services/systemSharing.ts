import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './services';

/** A file name may come from a pool's name, which can hold path separators. */
const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

export const systemSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, contents, mimeType }) {
    const file = new File(Paths.cache, name.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'));
    file.create({ overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
