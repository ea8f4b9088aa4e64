import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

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

function buildBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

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
  console.log(
    `${platform}: ${megabytes} MB of JavaScript, ${getMegabytes(bytecodePath)} MB of Hermes bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('ios');
buildBundle('android');
