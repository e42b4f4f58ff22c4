export interface StoredObject {
  key: string;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

export interface ObjectStorage {
  /** A short-lived URL that accepts one PUT of exactly this type and size. */
  signUploadUrl(key: string, contentType: string, sizeBytes: number): Promise<string>;
  signDownloadUrl(key: string, lifetimeSeconds: number): Promise<string>;
  listObjects(keyPrefix: string): Promise<StoredObject[]>;
  /** Succeeds when the object does not exist. */
  deleteObject(key: string): Promise<void>;
}
