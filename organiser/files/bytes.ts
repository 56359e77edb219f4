import { readFileSync, statSync } from 'node:fs';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import { refuse, refusingAs } from '../userError';

const MAX_FILE_MB = 25;
const MAX_UNZIPPED_MB = 50;
const MB = 1_000_000;

/** Inflates to at most 16 MB, so a size is checked before it can hurt. */
const ZIP_SLICE = 16_000;

export function readWithinLimit(path: string): Buffer {
  return statSync(path).size > MAX_FILE_MB * MB
    ? refuse(
        `is larger than the limit of ${MAX_FILE_MB} MB. Take out pictures and whatever the guide does not need.`,
      )
    : readFileSync(path);
}

function unzippedSizeCounter(): (bytes: number) => false {
  let total = 0;
  return (bytes) =>
    (total += bytes) > MAX_UNZIPPED_MB * MB &&
    refuse(
      `unzips to more than the limit of ${MAX_UNZIPPED_MB} MB. Take out pictures and whatever the guide does not need.`,
    );
}

/** Refuses a zip file that is damaged, or too large by its word or in fact. */
export function checkZip(bytes: Uint8Array, ifDamaged: string): void {
  const countDeclared = unzippedSizeCounter();
  const countInflated = unzippedSizeCounter();
  const stream = new Unzip((file) => {
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      countInflated(chunk.length);
    };
    file.start();
  });
  stream.register(UnzipInflate);
  refusingAs(ifDamaged, () => {
    unzipSync(bytes, { filter: (file) => countDeclared(file.originalSize) });
    for (let at = 0; at < bytes.length; at += ZIP_SLICE) {
      const end = at + ZIP_SLICE;
      stream.push(bytes.subarray(at, end), end >= bytes.length);
    }
  });
}

/** Text in any of the encodings that Excel saves in Australia. */
export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: [
      'utf-8',
      'utf-8-sig',
      'utf-16',
      'utf-16-le',
      'utf-16-be',
      'windows-1252',
    ],
    maxBytes: MAX_UNZIPPED_MB * MB,
  });
  return decode(
    bytes,
    encoding?.replace(/-SIG$/, '') ??
      refuse('is not a text file, despite its name. Use Save As to make one.'),
  );
}
