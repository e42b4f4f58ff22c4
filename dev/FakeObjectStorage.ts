import type { ObjectStorage } from '../functions/src/adapters/ObjectStorage';
import type { DevServerClient } from './server/devServerClient';

const UPLOAD_URL_LIFETIME_SECONDS = 15 * 60;

export function createFakeObjectStorage(devServer: DevServerClient): ObjectStorage {
  return {
    signUploadUrl: (key, contentType, sizeBytes) =>
      devServer.signUrl({ method: 'PUT', key, contentType, sizeBytes }, UPLOAD_URL_LIFETIME_SECONDS),
    signDownloadUrl: (key, lifetimeSeconds) => devServer.signUrl({ method: 'GET', key }, lifetimeSeconds),
    listObjects: devServer.listObjects,
    deleteObject: devServer.deleteObject,
  };
}
