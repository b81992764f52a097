import { countBytes } from './byteCount';
import type { Documents, PickedDocument, TextDocument } from '../../src/services/services';

export interface FakeDocuments extends Documents {
  sharedDocuments: TextDocument[];
  /** The file that the picker returns; null cancels it. */
  setPickedText: (text: string | null) => void;
}

export function createFakeDocuments(): FakeDocuments {
  const sharedDocuments: TextDocument[] = [];
  let pickedDocument: PickedDocument | null = null;
  return {
    sharedDocuments,
    setPickedText: (text) => {
      pickedDocument =
        text === null
          ? null
          : { name: 'picked.jsonl', byteCount: countBytes(text), readText: () => Promise.resolve(text) };
    },
    shareDocument: (textDocument) => {
      sharedDocuments.push(textDocument);
      return Promise.resolve();
    },
    pickDocument: () => Promise.resolve(pickedDocument),
  };
}
