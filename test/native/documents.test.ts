import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { documents } from '../../src/native/documents';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_DOCUMENT = { name: 'sessions.csv', mimeType: 'text/csv', text: 'date,jumps\n2027-01-08,500\n' };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('shareDocument shares a file with the name and the text of the document', async () => {
  await documents.shareDocument(CSV_DOCUMENT);

  expect(getSharedFile().name).toBe(CSV_DOCUMENT.name);
  await expect(getSharedFile().text()).resolves.toBe(CSV_DOCUMENT.text);
});

test('shareDocument replaces an earlier document of the same name', async () => {
  await documents.shareDocument(CSV_DOCUMENT);

  await documents.shareDocument({ ...CSV_DOCUMENT, text: 'date,jumps\n' });

  await expect(getSharedFile().text()).resolves.toBe('date,jumps\n');
});

test('pickDocument resolves with the name, the size and the text of the picked file', async () => {
  const file = new File(Paths.cache, 'backup.jsonl');
  file.write('{}\n');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });

  const pickedDocument = await documents.pickDocument();

  expect(pickedDocument).toMatchObject({ name: 'backup.jsonl', byteCount: 3 });
  await expect(pickedDocument.readText()).resolves.toBe('{}\n');
});

test('pickDocument resolves with null when the user cancels', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

  await expect(documents.pickDocument()).resolves.toBeNull();
});
