/** Keeps files in Cache Storage, since a picked file's blob URL does not survive a reload. */
export function openFileStore(storeName) {
  const openCache = () => caches.open(storeName);
  return {
    async saveFile(fileName, sourceUri) {
      await (await openCache()).put(`/${fileName}`, await fetch(sourceUri));
    },
    async findFileUri(fileName) {
      const response = await (await openCache()).match(`/${fileName}`);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async deleteFile(fileName) {
      await (await openCache()).delete(`/${fileName}`);
    },
    async deleteStore() {
      await caches.delete(storeName);
    },
  };
}
