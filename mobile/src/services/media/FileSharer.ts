interface SharedFileInfo {
  /** With its extension, and without a path separator. */
  fileName: string;
  mimeType: string;
}

/** Opens the system's share sheet. Each method also resolves when the user dismisses the sheet. */
export interface FileSharer {
  /** Shares the local file at `uri` under `fileName`. */
  shareFile(file: SharedFileInfo & { uri: string }): Promise<void>;
  /** Shares `content` as a UTF-8 file. */
  shareText(file: SharedFileInfo & { content: string }): Promise<void>;
  shareLink(url: string): Promise<void>;
}
