import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) {
      return null;
    }
    const { file } = assets[0];
    return { fileName: file.name, size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};
