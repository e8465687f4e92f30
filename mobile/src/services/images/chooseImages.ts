import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the gallery, and gives the addresses of temporary copies. Older Android pickers ignore the limit. */
export async function chooseImages(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: limit,
  });
  return (assets ?? []).map(({ uri }) => uri);
}
