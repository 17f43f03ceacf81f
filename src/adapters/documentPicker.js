import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentPicker = {
  /** Resolves to `null` when the user cancels. It offers every type, because systems know few boundary formats. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) {
      return null;
    }
    const file = new File(assets[0].uri);
    return { fileName: assets[0].name, size: file.size, readBytes: () => file.bytes() };
  },
};
