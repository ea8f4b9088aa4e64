import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

const MAX_BUNDLE_MEGABYTES = 6;
const OUTPUT_DIRECTORY = path.resolve('dist');
const DEV_DIRECTORY = path.resolve('../dev') + path.sep;

const hermesCompilerByPlatform: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getMegabytes(filePath: string): number {
  return Math.round(statSync(filePath).size / 10_000) / 100;
}

/** Returns the path of the bundle. */
function buildBundle(platform: string): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;

  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const devSource = sources.find(source => source.startsWith(DEV_DIRECTORY));
  if (devSource) {
    throw new Error(`The ${platform} bundle contains ${devSource}`);
  }
  const megabytes = getMegabytes(bundlePath);
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    throw new RangeError(
      `The ${platform} bundle must be at most ${MAX_BUNDLE_MEGABYTES} MB, measured ${megabytes} MB`,
    );
  }
  console.log(`${platform}: ${megabytes} MB of JavaScript`);
  return bundlePath;
}

function compileBytecode(platform: string, bundlePath: string): void {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    require.resolve(
      `hermes-compiler/hermesc/${hermesCompilerByPlatform[process.platform]}`,
    ),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  console.log(
    `${platform}: ${getMegabytes(bytecodePath)} MB of Hermes bytecode`,
  );
}

const { values: options } = parseArgs({
  options: { 'skip-bytecode': { type: 'boolean' } },
});

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform);
  if (!options['skip-bytecode']) {
    compileBytecode(platform, bundlePath);
  }
}
