/** A file on the phone. It can be stored as JSON. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
  /** Bytes, or 0 if the file's provider does not say. */
  size: number;
}

export interface DownloadRequest {
  url: string;
  headers?: Record<string, string>;
  name: string;
  type: string;
}

export interface Files {
  /** Resolves to undefined if the user cancels. */
  pickDocument(): Promise<LocalFile | undefined>;
  /** Returns what `FormData.append` needs to upload `file`. */
  createFormPart(file: LocalFile): Promise<Blob>;
  /** Saves a complete response with status 200 to a temporary file, and rejects on any other. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
