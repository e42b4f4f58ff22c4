import { z } from 'zod';

const textSchema = z.string().min(1);
const httpsUrlSchema = z.url({ protocol: /^https$/ });

const parameterShape = {
  OPERATOR_NAME: textSchema,
  OPERATOR_CONTACT: z.email(),
  SMS_GATEWAY_URL: httpsUrlSchema,
  GORUSH_PUSH_URL: httpsUrlSchema,
  IOS_BUNDLE_ID: textSchema,
  S3_BUCKET_URL: httpsUrlSchema,
  S3_REGION: textSchema,
};

const secretShape = {
  HASH_SECRET: z.string().min(32),
  SMS_GATEWAY_TOKEN: textSchema,
  GORUSH_ACCESS_TOKEN: textSchema,
  S3_ACCESS_KEY_ID: textSchema,
  S3_SECRET_ACCESS_KEY: textSchema,
};

export const PARAMETER_NAMES = Object.keys(parameterShape);
export const SECRET_NAMES = Object.keys(secretShape);

const settingsSchema = z.object({ ...parameterShape, ...secretShape });
export type Settings = z.output<typeof settingsSchema>;

/** Fails with the name, never the value, of every setting that is missing or invalid. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] ? `${name} is invalid (${message})` : `${name} is missing`;
  });
  throw new Error(`settings are incomplete: ${problems.join('; ')}`);
}
