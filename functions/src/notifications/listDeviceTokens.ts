import { type DeviceToken, deviceTokenSchema } from '@engawa/core';
import type { Firestore } from 'firebase-admin/firestore';
import { listDocuments } from '../runtime/documents';

export function listDeviceTokens(firestore: Firestore, userId: string): Promise<DeviceToken[]> {
  return listDocuments(firestore.collection('deviceTokens').where('userId', '==', userId), deviceTokenSchema);
}
