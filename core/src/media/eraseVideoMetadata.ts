export interface RandomAccessFile {
  sizeBytes: number;
  readBytes(offset: number, length: number): Uint8Array;
  writeBytes(offset: number, bytes: Uint8Array): void;
}

/** A box of the ISO base media format, which MP4 and QuickTime share: a 32-bit size, a type, and content. */
interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

const HEADER_LENGTH = 8;
const TYPE_OFFSET = 4;
const EXTENDED_HEADER_LENGTH = 16;
const SIZE_TO_END = 0;
const SIZE_EXTENDED = 1;

const CONTAINER_TYPES = ['moov', 'trak'];
/** Phones write the location to `udta` or `meta`, and XMP to `uuid`. Playback and rotation need none of them. */
const METADATA_TYPES = ['udta', 'meta', 'uuid'];
const PADDING_TYPE = Uint8Array.from('free', (character) => character.charCodeAt(0));

/** Null when no whole box starts at `start`, as in a file of another format. */
function readBox(file: RandomAccessFile, start: number, parentEnd: number): Box | null {
  const remainingLength = parentEnd - start;
  if (remainingLength < HEADER_LENGTH) return null;
  const header = new Uint8Array(EXTENDED_HEADER_LENGTH);
  header.set(file.readBytes(start, Math.min(header.length, remainingLength)));
  const view = new DataView(header.buffer);

  const sizeField = view.getUint32(0);
  const isExtended = sizeField === SIZE_EXTENDED;
  const headerLength = isExtended ? EXTENDED_HEADER_LENGTH : HEADER_LENGTH;
  const declaredSize = isExtended ? Number(view.getBigUint64(HEADER_LENGTH)) : sizeField;
  const size = sizeField === SIZE_TO_END ? remainingLength : declaredSize;
  if (size < headerLength || size > remainingLength) return null;

  const type = String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_LENGTH));
  return { type, start, contentStart: start + headerLength, end: start + size };
}

function eraseBoxes(file: RandomAccessFile, start: number, end: number): void {
  for (let box = readBox(file, start, end); box !== null; box = readBox(file, box.end, end)) {
    if (CONTAINER_TYPES.includes(box.type)) eraseBoxes(file, box.contentStart, box.end);
    if (METADATA_TYPES.includes(box.type)) {
      file.writeBytes(box.start + TYPE_OFFSET, PADDING_TYPE);
      file.writeBytes(box.contentStart, new Uint8Array(box.end - box.contentStart));
    }
  }
}

/** Turns the boxes that can hold a location into padding, in place, so that every media offset stays valid. */
export function eraseVideoMetadata(file: RandomAccessFile): void {
  eraseBoxes(file, 0, file.sizeBytes);
}
