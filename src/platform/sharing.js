import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const FILE_TYPES_BY_EXTENSION = {
  '.csv': { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

// The document picker keeps its copies in a cache directory of its own.
const SHARED_DIRECTORY_NAME = 'shared';
const CACHE_DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, 'DocumentPicker'];

export const sharing = {
  shareText: (message) => Share.share({ message }),

  /** `content` is a string or a Uint8Array. The file outlives the call: Android reads it later. */
  async shareFile(fileName, content) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, FILE_TYPES_BY_EXTENSION[file.extension]);
  },

  deleteCachedFiles() {
    CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};
