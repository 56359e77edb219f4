import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Command } from 'commander';
import { loadBundleFile } from '../bundleFile';
import { feedbackCsv } from '../feedback/csv';
import { readFeedback } from '../feedback/folder';

interface FeedbackOptions {
  bundle?: string;
  out?: string;
}

function exportFeedback(dir: string, { bundle, out }: FeedbackOptions): void {
  const guide = bundle ? loadBundleFile(bundle).content : undefined;
  const { items, unreadable } = readFeedback(dir);
  const csv = feedbackCsv(items, guide);
  if (out) {
    // Never over an earlier export, which may have the office's notes in it.
    writeFileSync(out, csv, { flag: 'wx', mode: 0o600 });
  } else {
    process.stdout.write(csv);
  }
  for (const { name, error } of unreadable) {
    console.error(
      `${join(dir, name)} was left out, as it is not an item of feedback (${error}).`,
    );
    process.exitCode = 1;
  }
}

export const feedbackCommand = new Command('feedback')
  .description('print visitors’ feedback as a CSV file for Excel')
  .argument('<dir>', 'the host’s feedback folder')
  .option(
    '--bundle <file>',
    'the bundle, for exhibitors’ names and local times',
  )
  .option('--out <file>', 'write a new file instead of printing')
  .action(exportFeedback);
