/** Exports the production entry for iOS and Android, and checks each bundle's modules and size. */
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 6_500_000;
const MAX_ASSET_BYTES = 4_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|e2e)\//;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function sumFileBytes(fileNames: string[]): number {
  return [...new Set(fileNames)].reduce(
    (totalBytes, fileName) => totalBytes + statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    0,
  );
}

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
}

function checkBundle(platform: string, { bundle, assets }: PlatformMetadata): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const bundleBytes = sumFileBytes([bundle]);
  const assetBytes = sumFileBytes(assets.map((asset) => asset.path));
  console.log(`${platform}: Hermes bundle ${bundleBytes} bytes, assets ${assetBytes} bytes`);

  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  assert(
    sources.includes('/src/App.tsx'),
    `${platform}: the source map does not list /src/App.tsx.`,
  );
  assert(
    developmentModules.length === 0,
    `${platform}: the bundle contains ${developmentModules}.`,
  );
  assert(
    bundleBytes <= MAX_BUNDLE_BYTES,
    `${platform}: the bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`,
  );
  assert(assetBytes <= MAX_ASSET_BYTES, `${platform}: the assets exceed ${MAX_ASSET_BYTES} bytes.`);
}

exportBundles();
const { fileMetadata } = readOutputJson<{
  fileMetadata: Record<(typeof PLATFORMS)[number], PlatformMetadata>;
}>('metadata.json');
PLATFORMS.forEach((platform) => checkBundle(platform, fileMetadata[platform]));
