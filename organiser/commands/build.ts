import { Command } from 'commander';
import type { Built } from '../build/buildGuide';
import { contentsLabel, section } from '../report';

function summary(
  { content, file, changes, unchanged }: Built,
  out: string,
): string[] {
  return [
    ...section('Added', changes?.added ?? []),
    ...section('Changed', changes?.changed ?? []),
    ...section('Removed', changes?.removed ?? []),
    '',
    unchanged
      ? `The guide is unchanged, and stays at version ${content.version}.`
      : `Built version ${content.version}, with ${contentsLabel(content)}.`,
    ...(changes
      ? []
      : [
          `${out} had no earlier build to compare with, so everything counts as added. Build into it from now on: that is how visitors’ stars follow a move or a new name.`,
        ]),
    `From ${out}, upload ${file} and map-pack.json, then version.json last.`,
  ];
}

export const buildCommand = new Command('build')
  .description('turn the spreadsheets and site plan into the files to upload')
  .argument('<folder>', 'the folder with the workbook and the site plan')
  .requiredOption('--out <dir>', 'the folder to write to, the same each time')
  .action(async (folder: string, { out }: { out: string }) => {
    // Loaded here so that the other commands start without its libraries.
    const { buildGuide } = await import('../build/buildGuide');
    const { built, problems, notes } = buildGuide(folder, out, new Date());
    const lines = section('Notes', notes);
    if (built) {
      console.log([...lines, ...summary(built, out)].join('\n').trim());
    } else {
      const ending = ['', `Nothing was built, and ${out} is as it was.`];
      console.error(
        [...lines, ...section('Problems', problems), ...ending]
          .join('\n')
          .trim(),
      );
      process.exitCode = 1;
    }
  });
