import { isAbsolute, relative } from 'node:path';
import { describeProblem } from '../../src/domain/bundle/problems';
import type { GuideContent } from '../../src/domain/bundle/schema';
import {
  MAX_BUNDLE_BYTES,
  OVERSIZED_BUNDLE,
  readBundle,
} from '../../src/domain/bundle/validate';
import { Findings } from '../Findings';
import { refuse } from '../userError';
import { assemble } from './assemble';
import { changesBetween, type Changes } from './changes';
import { readOffice } from './office';
import { nextVersion, readOutFolder, writeOutFolder } from './outFolder';

export interface Built {
  content: GuideContent;
  /** The bundle's name in the out folder. */
  file: string;
  /** Undefined if there was no earlier build to compare with. */
  changes?: Changes;
  unchanged: boolean;
}

/** There is a build exactly when there are no problems. */
interface BuildResult {
  built?: Built;
  problems: string[];
  notes: string[];
}

function pretty(json: object): string {
  return `${JSON.stringify(json, null, 2)}\n`;
}

function publish(
  folder: string,
  out: string,
  now: Date,
  findings: Findings,
): Built | undefined {
  const { last, versions } = readOutFolder(out);
  const office = readOffice(folder, findings);
  const content = assemble(office, last?.content, now);
  if (findings.problems.length > 0) {
    return undefined;
  }
  const version = nextVersion(now, versions);
  const text = JSON.stringify({ version, ...content });
  const verdict =
    Buffer.byteLength(text) > MAX_BUNDLE_BYTES
      ? OVERSIZED_BUNDLE
      : readBundle(text);
  verdict.problems.forEach((problem) =>
    findings.stop(
      folder,
      `phones would not take all of this guide: ${describeProblem(problem)}.`,
    ),
  );
  if (!verdict.accepted || verdict.problems.length > 0) {
    return undefined;
  }
  const changes = last && changesBetween(last, verdict);
  const kept =
    changes && Object.values(changes).flat().length === 0 ? last : undefined;
  const file = kept?.file ?? `bundle-${version}.json`;
  const built = {
    content: (kept ?? verdict).content,
    file,
    changes,
    unchanged: Boolean(kept),
  };
  writeOutFolder(
    out,
    Object.entries({
      ...(kept ? {} : { [file]: text }),
      'map-pack.json': pretty(office.event.mapPack),
      'version.json': pretty({ version: built.content.version, bundle: file }),
    }),
  );
  return built;
}

/** Builds the office's folder into the host's files, or changes nothing. */
export function buildGuide(
  folder: string,
  out: string,
  now: Date,
): BuildResult {
  const way = relative(out, folder);
  if (!way.startsWith('..') && !isAbsolute(way)) {
    refuse(
      `Everything in ${out} gets published, and that would include your spreadsheets. Choose another folder for --out.`,
    );
  }
  const findings = new Findings();
  const built = publish(folder, out, now, findings);
  return { built, problems: findings.problems, notes: findings.notes };
}
