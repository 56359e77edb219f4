import { writeFileSync } from 'node:fs';
import { relative } from 'node:path';
import { makeEvent, type SampleEvent } from './event';
import { SAMPLE_FILES } from './files';
import { reviseEvent } from './revision';

/** JSON with one record on each line, so that a change makes a small diff. */
function layOut(value: unknown): string {
  if (Array.isArray(value)) {
    return `[\n${value.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
  }
  if (value instanceof Object && Object.values(value).some(Array.isArray)) {
    const fields = Object.entries(value).map(
      ([key, field]) => `"${key}":${layOut(field)}`,
    );
    return `{\n${fields.join(',\n')}\n}`;
  }
  return JSON.stringify(value);
}

function save(file: string, event: SampleEvent): void {
  const { exhibitors, facilities, activities } = event;
  writeFileSync(file, `${layOut(event)}\n`);
  console.log(
    `${relative('.', file)}: ${exhibitors.length} exhibitors, ${facilities.length} facilities, ${activities.length} activities`,
  );
}

const sample = makeEvent();
save(SAMPLE_FILES.v3, sample);
save(SAMPLE_FILES.v4, reviseEvent(sample));
