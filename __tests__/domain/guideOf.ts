import type { BundleFile } from '../../src/domain/bundle/schema';
import { validateBundle } from '../../src/domain/bundle/validate';
import { Guide } from '../../src/domain/Guide';
import { aBundle } from '../support/bundles';

export function guideOf(changes?: Partial<BundleFile>) {
  const verdict = validateBundle(aBundle(changes));
  if (!verdict.accepted) {
    throw new Error(JSON.stringify(verdict.problems));
  }
  return new Guide(verdict.content);
}
