/** Exports the production Hermes bundles and checks their size and contents. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLAIN_DIRECTORY = 'dist/plain';
const SOURCE_MAP_DIRECTORY = 'dist/source-maps';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e)\/|^\/src\/.*\.test\./;

function exportBundles(outputDirectory: string, ...flags: string[]): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformFlags, ...flags, '--output-dir', outputDirectory],
    {
      stdio: 'inherit',
      env: { TIDEMARK_SERVER_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1' },
    },
  );
}

function findBundle(outputDirectory: string, platform: string): string {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no Hermes bundle`);
  return path.join(directory, fileName);
}

function listProblems(platform: string): string[] {
  // Without a source map, Hermes embeds the debug information, so the plain bundle is the larger.
  const { size } = statSync(findBundle(PLAIN_DIRECTORY, platform));
  const sourceMap = readFileSync(`${findBundle(SOURCE_MAP_DIRECTORY, platform)}.map`, 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  if (!sources.includes('/App.tsx')) {
    problems.push(`${platform} source map does not list /App.tsx, so its paths cannot be checked`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    problems.push(`${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return problems;
}

exportBundles(PLAIN_DIRECTORY);
exportBundles(SOURCE_MAP_DIRECTORY, '--source-maps');
for (const problem of PLATFORMS.flatMap(listProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
