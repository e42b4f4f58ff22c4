import { expect, it } from 'vitest';
import { PARAMETER_NAMES, readSettings, SECRET_NAMES } from './settings';

const ENVIRONMENT = {
  OPERATOR_NAME: 'Engawa Inc.',
  OPERATOR_CONTACT: 'support@engawa.example',
  SMS_GATEWAY_URL: 'https://sms.example/send',
  GORUSH_PUSH_URL: 'https://push.example/api/push',
  IOS_BUNDLE_ID: 'app.engawa',
  S3_BUCKET_URL: 'https://storage.example/engawa',
  S3_REGION: 'ap-northeast-1',
  HASH_SECRET: 'h'.repeat(32),
  SMS_GATEWAY_TOKEN: 'sms-token',
  GORUSH_ACCESS_TOKEN: 'push-token',
  S3_ACCESS_KEY_ID: 'key-id',
  S3_SECRET_ACCESS_KEY: 'secret-key',
};

it('reads a complete environment', () => {
  expect(readSettings({ ...ENVIRONMENT, PATH: '/bin' })).toEqual(ENVIRONMENT);
});

it.each([...PARAMETER_NAMES, ...SECRET_NAMES])('names %s when it is missing', (name) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is missing`);
});

it('refuses a gateway that would receive codes unencrypted', () => {
  expect(() => readSettings({ ...ENVIRONMENT, SMS_GATEWAY_URL: 'http://sms.example/send' })).toThrow(
    'SMS_GATEWAY_URL is invalid',
  );
});
