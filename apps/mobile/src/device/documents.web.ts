import type { Documents } from '@upbow/shared/device';
import { getDocumentAsync } from 'expo-document-picker';

export function createDocuments(): Documents {
  let printFrame: HTMLIFrameElement | undefined;

  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file
        ? {
            name: file.name,
            byteCount: file.size,
            readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          }
        : null;
    },

    exportFile({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
      return Promise.resolve();
    },

    // In a browser, expo-print ignores its HTML and prints the app's window.
    exportPage(html) {
      const frame = document.createElement('iframe');
      frame.sandbox.add('allow-same-origin', 'allow-modals');
      frame.style.cssText = 'position: fixed; visibility: hidden';
      frame.srcdoc = html;
      frame.onload = () => frame.contentWindow?.print();
      printFrame?.remove();
      printFrame = document.body.appendChild(frame);
      return Promise.resolve();
    },

    exportText: (text) => navigator.clipboard.writeText(text),
  };
}
