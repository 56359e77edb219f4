import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join, relative } from 'node:path';
import {
  autolinkingProblems,
  bundleProblems,
  type Autolinking,
  type Platform,
} from './phones/checks';
import { largestParts } from './phones/sizes';

const ROOT = join(__dirname, '..');
const OUT = join(ROOT, 'build/phones');
const HERMESC: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function run(program: string, args: string[]): string {
  return execFileSync(program, args, { cwd: ROOT, encoding: 'utf8' });
}

function reactNative(command: string, options: object = {}): string {
  const cli = join(ROOT, 'node_modules/react-native/cli.js');
  const flags = Object.entries(options).map(([key, it]) => `--${key}=${it}`);
  return run(process.execPath, [cli, command, ...flags]);
}

function insistOnNo(problems: string[]): void {
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }
}

function kilobytes(bytes: number): string {
  return `${Math.round(bytes / 1000).toLocaleString('en-AU')} kB`;
}

function checkAutolinking(): void {
  const linking: Autolinking = JSON.parse(reactNative('config'));
  insistOnNo(autolinkingProblems(linking));
  const count = Object.keys(linking.dependencies).length;
  console.log(`Autolinking: ${count} libraries`);
}

function checkCodegen(): void {
  const outputPath = join(OUT, 'codegen');
  reactNative('codegen', { platform: 'all', outputPath });
  const files = readdirSync(outputPath, {
    recursive: true,
    withFileTypes: true,
  });
  console.log(`Codegen: ${files.filter((it) => it.isFile()).length} files`);
}

/** With the options that Xcode and Gradle use for a release. */
function bundle(platform: Platform): void {
  const script = join(OUT, `${platform}.bundle`);
  const bytecode = join(OUT, `${platform}.hbc`);
  reactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': `${script}.map`,
    'assets-dest': join(OUT, platform),
  });
  const scriptMap = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  scriptMap.sources = scriptMap.sources.map((file: string) =>
    relative(ROOT, file).replaceAll('\\', '/'),
  );
  insistOnNo(bundleProblems(platform, scriptMap.sources));

  const hermesc = join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC[process.platform],
  );
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  run(hermesc, [...flags, '-out', bytecode, script]);
  const bytecodeMap = JSON.parse(readFileSync(`${bytecode}.map`, 'utf8'));

  const sizes: [string, number][] = [
    [`JavaScript, ${scriptMap.sources.length} modules`, statSync(script).size],
    ['Hermes bytecode', statSync(bytecode).size],
    ...largestParts(bytecodeMap, scriptMap).slice(0, 5),
  ];
  console.log(`\n| ${platform} | Size |\n| --- | --: |`);
  for (const [part, bytes] of sizes) {
    console.log(`| ${part} | ${kilobytes(bytes)} |`);
  }
}

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });
checkAutolinking();
checkCodegen();
bundle('ios');
bundle('android');
