import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

// The server reads no HEIC. iOS converts it to JPEG in the compatible mode, and Android at any quality below 1.
const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.6,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const photos = {
  /** Opens the system's picker, which needs no permission. Resolves to `null` when the user cancels. */
  async pickPhoto() {
    const { canceled, assets } = await launchImageLibraryAsync(PICKER_OPTIONS);
    if (canceled) {
      return null;
    }
    const { uri, width, height } = assets[0];
    // On Android, the asset's fileSize and mimeType describe the original instead of the converted file.
    const file = new File(uri);
    return { width, height, mimeType: file.type, byteCount: file.size, readBytes: () => file.bytes() };
  },

  /** Returns one account's photo files. They are in the document directory, which the system never purges. */
  openStore(farmId) {
    const directory = new Directory(Paths.document, 'photos', farmId);
    // iOS loads a file without an extension as <name>.png. Decoders take the real format from the content.
    const getFile = (name) => new File(directory, `${name}.jpg`);

    return {
      async writeFile(name, bytes) {
        // The rename keeps an interrupted write from leaving a truncated photo.
        const partialFile = new File(directory, `${name}.partial`);
        partialFile.create({ intermediates: true, overwrite: true });
        await partialFile.write(bytes);
        await partialFile.move(getFile(name), { overwrite: true });
      },
      readFile: async (name) => (getFile(name).exists ? getFile(name).bytes() : null),
      getFileUri: async (name) => (getFile(name).exists ? getFile(name).uri : null),
      deleteFile: async (name) => deleteIfPresent(getFile(name)),
      deleteAllFiles: async () => deleteIfPresent(directory),
    };
  },
};

function deleteIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}
