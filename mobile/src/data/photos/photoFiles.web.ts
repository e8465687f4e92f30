import type { Jpeg, PhotoFiles } from './types';

const bytesOf = async (response: Response): Promise<Jpeg> => new Uint8Array(await response.arrayBuffer());

/** A blob: address dies with the page, so the bytes are kept in the browser's cache storage. */
export function photoFolder(folderName: string): PhotoFiles {
  const folder = (): Promise<Cache> => caches.open(folderName);
  const find = async (name: string): Promise<Response | undefined> => (await folder()).match(`/${name}`);
  const addresses = new Map<string, string>();

  return {
    write: async (name, jpeg) =>
      (await folder()).put(`/${name}`, new Response(jpeg, { headers: { 'content-type': 'image/jpeg' } })),
    read: (name) => find(name).then((file) => file && bytesOf(file)),
    async uriOf(name) {
      const file = addresses.has(name) ? undefined : await find(name);
      if (file) addresses.set(name, URL.createObjectURL(await file.blob()));
      return addresses.get(name);
    },
    async remove(name) {
      URL.revokeObjectURL(addresses.get(name) ?? '');
      addresses.delete(name);
      await (await folder()).delete(`/${name}`);
    },
    readTemporary: async (uri) => bytesOf(await fetch(uri)),
    dropTemporary: (uri) => URL.revokeObjectURL(uri),
  };
}

export const photoFiles: PhotoFiles = photoFolder('visit-photos');
