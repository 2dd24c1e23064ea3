import { Directory, File, Paths } from 'expo-file-system';

/**
 * Files that outlive a restart, unlike the picker's copies in the cache directory. Keep a file's
 * name, not its URI: iOS moves the app's directory on each update.
 */
export function openFileStore(storeName) {
  const directory = new Directory(Paths.document, storeName);
  return {
    async saveFile(fileName, sourceUri) {
      directory.create({ idempotent: true });
      await new File(sourceUri).copy(new File(directory, fileName));
    },
    /** Resolves to null when the file is missing. */
    async findFileUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    async deleteStore() {
      if (directory.exists) directory.delete();
    },
  };
}
