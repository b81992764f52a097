import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Documents } from '../services/services';

export const documents: Documents = {
  shareDocument: async ({ name, mimeType, text }) => {
    // The cache directory is not backed up, which keeps health data out of iCloud.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  pickDocument: async () => {
    // No MIME filter: iOS has no type for JSON Lines, so a filter would disable the backup file in the picker.
    const { canceled, result: file } = await File.pickFileAsync();
    if (canceled) return null;
    return { name: file.name, byteCount: file.size, readText: () => file.text() };
  },
};
