import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './types';

export function photoFolder(folderName: string): PhotoFiles {
  const folder = (): Directory => new Directory(Paths.document, folderName);

  function existing(name: string): File | undefined {
    const file = new File(folder(), name);
    return file.exists ? file : undefined;
  }

  return {
    async write(name, jpeg) {
      folder().create({ idempotent: true });
      new File(folder(), name).write(jpeg);
    },
    read: async (name) => existing(name)?.bytes(),
    uriOf: async (name) => existing(name)?.uri,
    remove: async (name) => existing(name)?.delete(),
    readTemporary: (uri) => new File(uri).bytes(),
    dropTemporary(uri) {
      // Only ever our own copy: never a file in the user's gallery.
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    },
  };
}

export const photoFiles: PhotoFiles = photoFolder('visit-photos');
