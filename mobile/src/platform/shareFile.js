import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

/** Writes `text` to `fileName` in the cache directory and opens the share sheet for it. */
export async function shareFile({ fileName, mimeType, text }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
