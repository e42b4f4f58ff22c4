import { describe, expect, it } from 'vitest';
import { buildQrUrl, isQrUrl } from './qrUrl';

const WEB_URL = 'https://engawa.example';

describe('isQrUrl', () => {
  it('accepts the URL that buildQrUrl returns', () => {
    expect(isQrUrl(WEB_URL, buildQrUrl(WEB_URL, 'Ab-_0123456789abcdefgh'))).toBe(true);
  });

  it.each([
    'https://other.example/q/token',
    'https://engawa.example.other.example/q/token',
    'https://engawa.example/q/',
    'https://engawa.example/q/../terms',
    'WIFI:S:home;;',
  ])('rejects %s', (text) => {
    expect(isQrUrl(WEB_URL, text)).toBe(false);
  });
});
