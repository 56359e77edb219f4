import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { describeProblem, rejection } from '../src/domain/bundle/problems';
import {
  MAX_BUNDLE_BYTES,
  OVERSIZED_BUNDLE,
  readBundle,
  type AcceptedBundle,
  type BundleVerdict,
} from '../src/domain/bundle/validate';
import { UserError } from './userError';

const NOT_UTF8 = rejection(
  'bundle',
  'is not UTF-8 text, which is all that a phone reads: save it as UTF-8',
);

/** What a phone would make of a file. An oversized one is not read. */
export function checkBundleFile(path: string): BundleVerdict {
  const file = statSync(path);
  if (file.isDirectory()) {
    throw new UserError(`${path} is a folder. Name the bundle file inside it.`);
  }
  if (file.size > MAX_BUNDLE_BYTES) {
    return OVERSIZED_BUNDLE;
  }
  const bytes = readFileSync(path);
  return isUtf8(bytes)
    ? readBundle(bytes.toString())
    : { accepted: false, problems: [NOT_UTF8] };
}

/** The bundle in a file, or a `UserError` if a phone would reject it. */
export function loadBundleFile(path: string): AcceptedBundle {
  const verdict = checkBundleFile(path);
  if (!verdict.accepted) {
    throw new UserError(
      `A phone would reject ${path}: ${describeProblem(verdict.problems[0])}. "guide check" lists every problem.`,
    );
  }
  return verdict;
}
