export interface PickedFile {
  name: string;
  byteCount: number;
  /** A file can be read once, by either method. */
  readBytes(): Promise<Uint8Array>;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileAccess {
  /** Opens the system's document picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system's share sheet for `file`. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Deletes every cached file: picked documents, exports and photos. */
  clearCache(): Promise<void>;
}
