/** Builds the iOS and Android release bundles, checks their contents and compiles them for Hermes. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.tmp', 'bundles');
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'e2e'];
/** Applies to the minified JavaScript, not to the bytecode. */
const BUNDLE_SIZE_LIMIT_BYTES = 5_000_000;
const HERMES_COMPILER_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const resolvePackageFile = (packageName, relativePath) => {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), relativePath);
};

const runCommand = (executable, commandArguments) =>
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const buildBundle = ({ platform, bundlePath, sourceMapPath }) =>
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);

/** `-w` suppresses the warnings about globals that React Native defines at run time. */
const compileBytecode = ({ bundlePath, bytecodePath }) =>
  runCommand(
    resolvePackageFile('hermes-compiler', `hermesc/${HERMES_COMPILER_PATHS[process.platform]}`),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );

const findForbiddenSources = sourceMapPath =>
  JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.map(source =>
      path.relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, source)),
    )
    .filter(source => FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]));

const formatSize = byteCount => `${(byteCount / 1_000_000).toFixed(2)} MB`;

const reportFailure = message => {
  console.error(message);
  process.exitCode = 1;
};

const checkBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle({ platform, bundlePath, sourceMapPath });
  compileBytecode({ bundlePath, bytecodePath });

  const bundleSize = statSync(bundlePath).size;
  const bytecodeSize = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatSize(bundleSize)} of JavaScript, ${formatSize(bytecodeSize)} of bytecode`,
  );
  if (bundleSize >= BUNDLE_SIZE_LIMIT_BYTES) {
    reportFailure(`${platform}: the bundle must be under ${formatSize(BUNDLE_SIZE_LIMIT_BYTES)}.`);
  }
  for (const source of findForbiddenSources(sourceMapPath)) {
    reportFailure(`${platform}: the release bundle must not include ${source}.`);
  }
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('ios');
checkBundle('android');
