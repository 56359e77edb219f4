import greaterThan from 'semver/functions/gt';
import validSemver from 'semver/functions/valid';
import { z } from 'zod';

/** `4`, `"4"` and `"4.1"` are short for 4.0.0 and 4.1.0. */
function completeVersion(version: string | number): string | null {
  const text = String(version).trim();
  return (
    validSemver(text) ?? validSemver(`${text}.0`) ?? validSemver(`${text}.0.0`)
  );
}

const EXPECTED = 'must be a version such as 4 or 4.1.0';

export const versionSchema = z
  .union([z.string(), z.number()], EXPECTED)
  .transform(completeVersion)
  .pipe(z.string(EXPECTED));

/** Any version is newer than none. */
export function isNewerVersion(offered: string, held: string | null): boolean {
  return held === null || greaterThan(offered, held);
}
