import { getDocumentAsync } from 'expo-document-picker';

/** Not through expo-image-picker: in a browser it refuses the whole choice if one file is no image. */
export async function chooseImages(_limit: number): Promise<string[]> {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false });
  return (assets ?? []).map(({ uri }) => uri);
}
