import { once } from 'es-toolkit/function';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { defineString } from 'firebase-functions/params';
import { createGorushPushSender } from './adapters/createGorushPushSender';
import { createHttpSmsSender } from './adapters/createHttpSmsSender';
import { createS3ObjectStorage } from './adapters/createS3ObjectStorage';
import { createFunctions } from './createFunctions';
import { PARAMETER_NAMES, readSettings, SECRET_NAMES, type Settings } from './settings';

// A deploy stops at a declared parameter or secret that has no value, and an instance stops in onInit.
PARAMETER_NAMES.forEach((name) => defineString(name));
const getSettings = once(() => readSettings(process.env));
onInit(() => readSettings(process.env));

/** Builds `Target` on first use, because `firebase deploy` loads this module without any settings. */
function createOnFirstUse<Target extends object>(createTarget: (settings: Settings) => Target): Target {
  const getTarget = once(() => createTarget(getSettings()));
  return new Proxy({} as Target, { get: (_placeholder, property) => getTarget()[property as keyof Target] });
}

const firebaseApp = initializeApp();

export = createFunctions({
  firebaseApp,
  secretNames: SECRET_NAMES,
  config: createOnFirstUse((settings) => ({
    hashSecret: settings.HASH_SECRET,
    operatorName: settings.OPERATOR_NAME,
    operatorContact: settings.OPERATOR_CONTACT,
  })),
  smsSender: createOnFirstUse((settings) =>
    createHttpSmsSender({ gatewayUrl: settings.SMS_GATEWAY_URL, accessToken: settings.SMS_GATEWAY_TOKEN }),
  ),
  pushSender: createOnFirstUse((settings) =>
    createGorushPushSender(getFirestore(firebaseApp), {
      pushUrl: settings.GORUSH_PUSH_URL,
      accessToken: settings.GORUSH_ACCESS_TOKEN,
      iosBundleId: settings.IOS_BUNDLE_ID,
    }),
  ),
  objectStorage: createOnFirstUse((settings) =>
    createS3ObjectStorage({
      bucketUrl: settings.S3_BUCKET_URL,
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    }),
  ),
});
