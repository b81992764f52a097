import { del, get, keys, set } from 'idb-keyval';
import { captureRef } from 'react-native-view-shot';

import { showSystemSheet } from './systemSheet';
import type { PickedDocument, Services, TextDocument } from '../src/services/services';

function downloadDocument({ name, mimeType, text }: TextDocument): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  return Promise.resolve();
}

function pickDocument(): Promise<PickedDocument | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

/** In a browser, view-shot clones the page, which takes many seconds if it includes the charts of other screens. */
function excludeOtherScreensFromCapture(): void {
  document
    .querySelectorAll('[role=tabpanel], [role=slider], [role=button]')
    .forEach((element) => element.setAttribute('data-html2canvas-ignore', ''));
}

export const browserServices: Pick<Services, 'keyValueStore' | 'documents' | 'imageSharer'> = {
  // AsyncStorage holds only about 5 MB in a browser.
  keyValueStore: {
    getItem: async (key) => (await get<string>(key)) ?? null,
    setItem: (key, value) => set(key, value),
    removeItem: (key) => del(key),
    getAllKeys: () => keys<string>(),
  },
  documents: { shareDocument: downloadDocument, pickDocument },
  imageSharer: {
    shareView: async (view, pixelSize) => {
      excludeOtherScreensFromCapture();
      const imageUri = await captureRef(view, { result: 'data-uri', ...pixelSize });
      await showSystemSheet({ title: 'Share sheet', imageUri });
    },
  },
};
