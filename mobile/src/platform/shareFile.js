import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const DIRECTORY_NAME = 'shared-files';

/**
 * Writes `text` to `fileName` in the cache directory and opens the share sheet for it. The file
 * outlives the call, because on Android the receiving app may read it after the sheet closes.
 */
export async function shareFile({ fileName, mimeType, text }) {
  const file = new File(Paths.cache, DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

/** Deletes every file that `shareFile` wrote. */
export async function deleteSharedFiles() {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
