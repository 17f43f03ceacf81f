import { Directory, Paths } from 'expo-file-system';

export const SHARING_DIRECTORY_NAME = 'Sharing';

// expo-document-picker and expo-image-picker copy each picked file into these directories.
const DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', SHARING_DIRECTORY_NAME];

export const temporaryFiles = {
  /** Deletes the cached copies of picked and shared files. */
  async deleteAll() {
    const directories = DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    directories.filter((directory) => directory.exists).forEach((directory) => directory.delete());
  },
};
