import { Command } from 'commander';
import {
  describeProblem,
  type BundleProblem,
} from '../../src/domain/bundle/problems';
import type { BundleVerdict } from '../../src/domain/bundle/validate';
import { checkBundleFile } from '../bundleFile';
import { contentsLabel, section } from '../report';

const HEADINGS: Record<BundleProblem['effect'], string> = {
  rejected: 'Why it is rejected',
  dropped: 'Dropped, for being off the site',
  unlinked: 'Kept, but without this value',
};

function asText(verdict: BundleVerdict): string {
  return [
    verdict.accepted
      ? `Accepted. A phone would install version ${verdict.content.version}, with ${contentsLabel(verdict.content)}.`
      : 'Rejected. A phone would keep the guide that it already has.',
    ...Object.entries(HEADINGS).flatMap(([effect, heading]) =>
      section(
        heading,
        verdict.problems
          .filter((problem) => problem.effect === effect)
          .map(describeProblem),
      ),
    ),
  ].join('\n');
}

function asJson(verdict: BundleVerdict): string {
  const content = verdict.accepted ? verdict.content : null;
  return JSON.stringify({
    accepted: verdict.accepted,
    kept: {
      exhibitors: content?.exhibitors.length ?? 0,
      facilities: content?.facilities.length ?? 0,
      activities: content?.activities.length ?? 0,
    },
    problems: verdict.problems,
  });
}

export const checkCommand = new Command('check')
  .description('say what a phone would keep, drop or reject of a bundle')
  .argument('<file>', 'a bundle file')
  .option('--json', 'print the verdict as JSON')
  .action((file: string, options: { json?: boolean }) => {
    const verdict = checkBundleFile(file);
    console.log(options.json ? asJson(verdict) : asText(verdict));
    process.exitCode = verdict.accepted ? 0 : 1;
  });
