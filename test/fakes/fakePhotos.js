export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export function buildPickedPhoto(overrides) {
  const dimensions = { width: 4000, height: 3000, byteCount: PHOTO_BYTES.length };
  return { ...dimensions, mimeType: 'image/jpeg', readBytes: async () => PHOTO_BYTES, ...overrides };
}

/** Returns a photos adapter with in-memory files. Its picker resolves to `pickedPhoto`; `null` is a cancellation. */
export function createFakePhotos() {
  const filesByFarmId = new Map();

  const fakePhotos = {
    pickedPhoto: buildPickedPhoto(),
    pickPhoto: async () => fakePhotos.pickedPhoto,
    openStore(farmId) {
      if (!filesByFarmId.has(farmId)) {
        filesByFarmId.set(farmId, new Map());
      }
      const files = filesByFarmId.get(farmId);
      return {
        writeFile: async (name, bytes) => files.set(name, bytes),
        readFile: async (name) => files.get(name) ?? null,
        getFileUri: async (name) => (files.has(name) ? `file:///photos/${farmId}/${name}.jpg` : null),
        deleteFile: async (name) => files.delete(name),
        deleteAllFiles: async () => files.clear(),
      };
    },
    listFileNames: () => [...filesByFarmId.values()].flatMap((files) => [...files.keys()]),
  };
  return fakePhotos;
}
