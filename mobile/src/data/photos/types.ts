export type Jpeg = Uint8Array<ArrayBuffer>;

export interface VisitPhoto {
  id: string;
  visitId: string;
  addedAt: string;
  /** Null until a photo from another phone has been fetched. */
  fileName: string | null;
  uploadState: 'pending' | 'done' | 'failed';
  /** The server's code for a refusal, or the kind of failure. */
  uploadError: string | null;
}

/** The folder of visit photos. Names are relative to it, because an app update moves it. */
export interface PhotoFiles {
  write(name: string, jpeg: Jpeg): Promise<void>;
  /** Undefined if the file is gone. */
  read(name: string): Promise<Jpeg | undefined>;
  /** An address that an image can show; undefined if the file is gone. */
  uriOf(name: string): Promise<string | undefined>;
  remove(name: string): Promise<void>;
  /** A temporary file is one that the picker or the resizer left in the cache. */
  readTemporary(uri: string): Promise<Jpeg>;
  dropTemporary(uri: string): void;
}

export interface PickedPhotos {
  /** Their files are written and held; see `holdFile`. */
  ids: string[];
  unreadableCount: number;
  /** How many were chosen beyond the room that the visit has. */
  surplusCount: number;
}
