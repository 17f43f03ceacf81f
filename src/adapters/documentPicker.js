import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

async function pickAsset() {
  try {
    const { canceled, assets } = await getDocumentAsync();
    return canceled ? null : assets[0];
  } catch (error) {
    // The second call of a double tap. The first one still delivers the file.
    if (error.code === 'ERR_PICKING_IN_PROGRESS') {
      return null;
    }
    throw error;
  }
}

export const documentPicker = {
  /** Resolves to `null` when the user cancels. It offers every type, because systems know few boundary formats. */
  async pickFile() {
    const asset = await pickAsset();
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { fileName: asset.name, size: file.size, readBytes: () => file.bytes() };
  },
};
