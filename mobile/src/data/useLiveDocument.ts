import { doc } from 'firebase/firestore';
import type { z } from 'zod';
import { useServices } from '../services/useServices';
import { listenToDocument } from './listeners';
import { type LiveQuery, type LiveQueryOptions, useLiveQuery } from './useLiveQuery';

interface LiveDocumentOptions<Output> extends LiveQueryOptions {
  path: string;
  schema: z.ZodType<Output>;
}

/** `data` is null when the document is missing or malformed. */
export function useLiveDocument<Output>({
  path,
  schema,
  ...options
}: LiveDocumentOptions<Output>): LiveQuery<Output | null> {
  const { firestore } = useServices().backend;
  return useLiveQuery({
    ...options,
    listen: (onData, onError) => listenToDocument(doc(firestore, path), schema, onData, onError),
  });
}
