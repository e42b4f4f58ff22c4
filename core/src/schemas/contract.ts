import { z } from 'zod';

export interface CallableContract {
  request: z.ZodType;
  response: z.ZodType;
}

/** The request or response of a callable that carries no data. */
export const emptySchema = z.object({});
