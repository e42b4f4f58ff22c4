import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { eraseVideoMetadata } from './eraseVideoMetadata';

const LOCATION = '+35.6586+139.7454/';

/** Files are Latin-1 strings here, with one character a byte. */
function buildBox(type: string, content: string) {
  return `\0\0\0${String.fromCharCode(8 + content.length)}${type}${content}`;
}

function buildExtendedBox(type: string, content: string) {
  return `\0\0\0\x01${type}\0\0\0\0\0\0\0${String.fromCharCode(16 + content.length)}${content}`;
}

function eraseMetadata(content: string) {
  const bytes = Uint8Array.from(content, (character) => character.charCodeAt(0));
  eraseVideoMetadata({
    sizeBytes: bytes.length,
    readBytes: (offset, length) => bytes.slice(offset, offset + length),
    writeBytes: (offset, newBytes) => bytes.set(newBytes, offset),
  });
  return String.fromCharCode(...bytes);
}

describe('eraseVideoMetadata', () => {
  const PADDING = buildBox('free', '\0'.repeat(LOCATION.length));

  it.each([
    ['udta', 'the movie', (box: string) => buildBox('ftyp', 'isom') + buildBox('moov', box)],
    [
      'meta',
      'a track',
      (box: string) => buildBox('moov', buildBox('trak', buildBox('tkhd', 'matrix') + box)),
    ],
    ['uuid', 'the file', (box: string) => box + buildBox('mdat', 'frames')],
    [
      'udta',
      'a movie after a 64-bit size',
      (box: string) => buildExtendedBox('mdat', 'frames') + buildBox('moov', box),
    ],
    ['udta', 'a movie whose size is 0', (box: string) => `\0\0\0\0moov${box}`],
  ])('replaces only the %s box of %s with padding', (type, _title, buildFile) => {
    expect(eraseMetadata(buildFile(buildBox(type, LOCATION)))).toBe(buildFile(PADDING));
  });

  it.each([
    ['media data that resembles a box', buildBox('mdat', buildBox('udta', 'frames'))],
    ['a WebM file', '\x1a\x45\xdf\xa3udta and more'],
    ['a truncated box', buildBox('udta', 'content').slice(0, -1)],
  ])('leaves %s unchanged', (_title, content) => {
    expect(eraseMetadata(content)).toBe(content);
  });

  it('ends without an error on any sequence of header fragments', () => {
    const fragment = fc.constantFrom(
      '\0\0\0\0',
      '\0\0\0\x01',
      '\0\0\0\x04',
      '\0\0\0\x10',
      'moov',
      'udta',
      'x',
    );
    const property = fc.property(fc.string({ unit: fragment, maxLength: 30 }), (content) => {
      expect(eraseMetadata(content)).toHaveLength(content.length);
    });

    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });
});
