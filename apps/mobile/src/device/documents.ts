import type { Documents } from '@upbow/shared/device';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** A4 in points. iOS takes its margins from here, and Android from the page's CSS. */
const PAGE = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

export function createDocuments(): Documents {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  const pickerDirectory = new Directory(Paths.cache, 'DocumentPicker');
  // The receiving app can read an export after the share sheet has closed, and a picked file that
  // is too large is never read. Both stay until the next launch.
  for (const directory of [exportDirectory, pickerDirectory]) {
    if (directory.exists) {
      directory.delete();
    }
  }

  function getExportFile(name: string): File {
    exportDirectory.create({ idempotent: true });
    return new File(exportDirectory, name);
  }

  return {
    async pickFile() {
      const asset = (await getDocumentAsync()).assets?.[0];
      if (!asset) {
        return null;
      }
      // The picker hands over a copy in the cache directory.
      const copy = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: copy.size,
        readBytes: () => copy.bytes().finally(() => copy.delete()),
      };
    },

    async exportFile({ name, mimeType, text }) {
      const file = getExportFile(name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },

    async exportPage(html, fileName) {
      const { uri } = await printToFileAsync({ html, ...PAGE });
      const file = getExportFile(`${fileName}.pdf`);
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },

    async exportText(message) {
      await Share.share({ message });
    },
  };
}
