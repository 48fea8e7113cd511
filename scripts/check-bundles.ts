import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleProblems } from './release/find-bundle-problems';
import { runScript } from './support/run-script';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');

function exportBundles(): void {
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      // Hermes has no compiler for Linux on Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64'
        ? ['--no-bytecode']
        : []),
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    { stdio: 'inherit' }
  );
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} has no source map`);

  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const problems = findBundleProblems(sources);
  if (problems.length > 0) {
    throw new Error(`The ${platform} bundle:\n${problems.join('\n')}`);
  }
  const { size } = statSync(mapPath.replace(/\.map$/, ''));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, no development code`
  );
}

runScript(async () => {
  exportBundles();
  PLATFORMS.forEach(checkBundle);
});
