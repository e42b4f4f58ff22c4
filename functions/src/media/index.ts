import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from '../runtime/createCallable';
import { DAILY_SCHEDULE } from '../runtime/dailySchedule';
import type { FunctionTable, ServerContext } from '../runtime/ServerContext';
import { createDownloadUrls } from './createDownloadUrls';
import { createUploadUrl } from './createUploadUrl';
import { deleteMedia } from './deleteMedia';
import { deleteUnattachedUploads } from './deleteUnattachedUploads';

export function createMediaFunctions(context: ServerContext): FunctionTable {
  return {
    createDownloadUrls: createCallable(context, 'createDownloadUrls', createDownloadUrls),
    createUploadUrl: createCallable(context, 'createUploadUrl', createUploadUrl),
    deleteMedia: createCallable(context, 'deleteMedia', deleteMedia),
    deleteUnattachedUploads: onSchedule({ ...DAILY_SCHEDULE, memory: '1GiB' }, () =>
      deleteUnattachedUploads(context),
    ),
  };
}
