import type { deviceTokenSchema } from '@engawa/core';
import { orderBy } from 'es-toolkit';
import type { CallableHandler } from '../runtime/createCallable';
import type { StoredFields } from '../runtime/documents';
import { requireUser } from '../runtime/requireCaller';
import { listDeviceTokens } from './listDeviceTokens';

const MAX_DEVICE_COUNT = 10;

export const registerDevice: CallableHandler<'registerDevice'> = async (context, caller, registration) => {
  const user = await requireUser(context, caller);
  const collection = context.firestore.collection('deviceTokens');
  await collection.doc(registration.token).set({
    ...registration,
    userId: user.id,
    registeredAt: context.getNow(),
  } satisfies StoredFields<typeof deviceTokenSchema>);

  const devices = orderBy(await listDeviceTokens(context.firestore, user.id), ['registeredAt'], ['desc']);
  await Promise.all(devices.slice(MAX_DEVICE_COUNT).map(({ token }) => collection.doc(token).delete()));
  return {};
};
