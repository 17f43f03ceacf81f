import { launchImageLibraryAsync } from 'expo-image-picker';

/** Picks with the browser's file dialog, and keeps files in Cache Storage, which survives a reload. */
export const photos = {
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (canceled) {
      return null;
    }
    const { file, width, height } = assets[0];
    return { width, height, mimeType: file.type, byteCount: file.size, readBytes: () => new Response(file).bytes() };
  },

  openStore(farmId) {
    const cacheName = `photos-${farmId}`;
    const findResponse = (name) => caches.match(`/${name}`, { cacheName });

    return {
      writeFile: async (name, bytes) => (await caches.open(cacheName)).put(`/${name}`, new Response(bytes)),
      readFile: async (name) => (await findResponse(name))?.bytes() ?? null,
      async getFileUri(name) {
        const response = await findResponse(name);
        return response ? URL.createObjectURL(await response.blob()) : null;
      },
      deleteFile: async (name) => (await caches.open(cacheName)).delete(`/${name}`),
      deleteAllFiles: () => caches.delete(cacheName),
    };
  },
};
