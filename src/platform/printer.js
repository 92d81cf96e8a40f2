import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { sharing } from './sharing';

// A4 in points. iOS takes its margins from here, and Android from the page's CSS.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 48, right: 48, bottom: 48, left: 48 },
};

export const printer = {
  // expo-print opens the iOS print dialog with double-sided printing on.
  isDuplexByDefault: Platform.OS === 'ios',

  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') {
        throw error;
      }
    }
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    const renderedFile = new File(uri);
    const content = await renderedFile.bytes();
    renderedFile.delete();
    await sharing.shareFile(fileName, content);
  },
};
