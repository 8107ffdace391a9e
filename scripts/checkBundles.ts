/** Exports the production Hermes bundles and checks their contents and size. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e)\/|^\/src\/.*\.test\./;

function exportBundles(): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformFlags, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      stdio: 'inherit',
      env: { TIDEMARK_SERVER_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1' },
    },
  );
}

function listProblems(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) return [`${directory} holds no Hermes bundle`];

  const bundlePath = path.join(directory, fileName);
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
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

exportBundles();
for (const problem of PLATFORMS.flatMap(listProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
