import {
  SourceMap,
  type SourceMapPayload,
  type SourceMapping,
} from 'node:module';

const SAMPLE_BYTES = 16;

function partOf(file: string): string {
  const found = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file);
  return found ? found[1] : 'Headland';
}

/**
 * Bytes of instructions by package, largest first. The rest of the bytecode is
 * strings and tables, which packages share.
 */
export function largestParts(
  bytecodeMap: SourceMapPayload,
  scriptMap: SourceMapPayload,
): [part: string, bytes: number][] {
  const [toScript, toSource] = [bytecodeMap, scriptMap].map((payload) => {
    const map = new SourceMap(payload);
    return (line: number, column: number) =>
      map.findEntry(line, column) as SourceMapping;
  });
  // In Hermes' map there is one line, and a column is an offset in bytes.
  const end = toScript(0, Infinity).generatedColumn;
  const sizes = new Map<string, number>();
  for (let offset = 0; offset < end; offset += SAMPLE_BYTES) {
    const { originalLine = 0, originalColumn = 0 } = toScript(0, offset);
    const { originalSource } = toSource(originalLine, originalColumn);
    if (originalSource) {
      const part = `Instructions of ${partOf(originalSource)}`;
      sizes.set(part, (sizes.get(part) ?? 0) + SAMPLE_BYTES);
    }
  }
  return [...sizes].sort(([, a], [, b]) => b - a);
}
