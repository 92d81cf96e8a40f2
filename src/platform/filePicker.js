import { getDocumentAsync } from 'expo-document-picker';

export const filePicker = {
  /** Resolves to `{name, size, formDataValue}`, or to null if the user cancels. */
  async pickFile() {
    // Android apps label CSV files with many MIME types, so the server checks the content instead.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) {
      return null;
    }
    const [{ uri, name, size }] = assets;
    return { name, size, formDataValue: { uri, name: 'upload', type: 'application/octet-stream' } };
  },
};
