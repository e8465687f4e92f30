export type Bytes = Uint8Array<ArrayBuffer>;

/** A file that is read in parts, so that a large one need not fit in memory. */
export interface ByteSource {
  name: string;
  size: number;
  /** Gives fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Bytes>;
}

/** A temporary copy of a file that the user chose. */
export interface ChosenFile extends ByteSource {
  uri: string;
  release(): void;
}

export type ByteSink = (bytes: Bytes) => void;
