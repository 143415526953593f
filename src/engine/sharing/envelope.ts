import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';

export const MAX_FILE_BYTES = 256 * 1024;
const MAX_UNPACKED_BYTES = 1024 * 1024;

const SIGNATURE = [...'YFTS'].map((letter) => letter.charCodeAt(0));
const HEADER_BYTES = SIGNATURE.length + 4;
/** Deflate grows about a thousandfold at most, so one slice adds at most a megabyte. */
const SLICE_BYTES = 1024;

/** fflate checks no CRC and exports none. */
function crc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return ~crc >>> 0;
}

/** A signature, a checksum of the compressed text, and that text. */
export function seal(text: string): Uint8Array<ArrayBuffer> {
  const body = deflateSync(strToU8(text));
  const file = new Uint8Array(HEADER_BYTES + body.length);
  file.set(SIGNATURE);
  new DataView(file.buffer).setUint32(SIGNATURE.length, crc32(body));
  file.set(body, HEADER_BYTES);
  return file;
}

/** Undefined as soon as the limit is passed. `inflateSync` would work through all the rest first. */
function inflateWithinLimit(body: Uint8Array): Uint8Array | undefined {
  const text = new Uint8Array(MAX_UNPACKED_BYTES);
  let length = 0;
  const stream = new Inflate((part) => {
    if (length + part.length <= text.length) text.set(part, length);
    length += part.length;
  });
  for (let at = 0; at < body.length; at += SLICE_BYTES) {
    stream.push(body.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= body.length);
    if (length > text.length) return undefined;
  }
  return text.subarray(0, length);
}

export type EnvelopeFault = 'FOREIGN' | 'TOO_LARGE' | 'DAMAGED';

export function unseal(file: Uint8Array): { content: unknown; checksum: string } | { fault: EnvelopeFault } {
  if (file.length > MAX_FILE_BYTES) return { fault: 'TOO_LARGE' };
  if (!SIGNATURE.every((byte, index) => file[index] === byte)) return { fault: 'FOREIGN' };
  if (file.length <= HEADER_BYTES) return { fault: 'DAMAGED' };
  const body = file.subarray(HEADER_BYTES);
  const checksum = new DataView(file.buffer, file.byteOffset).getUint32(SIGNATURE.length);
  if (checksum !== crc32(body)) return { fault: 'DAMAGED' };
  try {
    const text = inflateWithinLimit(body);
    if (!text) return { fault: 'TOO_LARGE' };
    return { content: JSON.parse(strFromU8(text)), checksum: checksum.toString(16) };
  } catch {
    return { fault: 'DAMAGED' };
  }
}
