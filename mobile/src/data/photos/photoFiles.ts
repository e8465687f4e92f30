import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './types';

const folder = (): Directory => new Directory(Paths.document, 'visit-photos');

function existing(name: string): File | undefined {
  const file = new File(folder(), name);
  return file.exists ? file : undefined;
}

export const photoFiles: PhotoFiles = {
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
