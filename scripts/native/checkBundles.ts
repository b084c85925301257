import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './runExpo';
import { DEV_ENTITLEMENT_TOKEN } from '../../dev/server/devEntitlementToken';

const PLATFORMS = ['ios', 'android'];
/** Source maps give paths from the repository's root. Workspaces can also resolve through node_modules. */
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(node_modules\/@tallyroll\/)?(dev|test|scripts|server)\/|^\/(app|common)\/.*\.test\.tsx?$/;

export function checkServerUrlRequired(outputDirectory: string): void {
  const exportWith = (serverUrl: string) =>
    runExpo(['export', '--output-dir', outputDirectory], { serverUrl });
  assert.throws(() => exportWith(''), /SERVER_URL is not set/);
  assert.throws(() => exportWith('http://tallyroll.invalid'), /SERVER_URL must be an HTTPS address/);
}

/** Exports the production entry as Hermes bytecode, and checks the files that went into each bundle. */
export function checkBundles(outputDirectory: string): void {
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
    const sourcePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
    assert(sourcePaths.includes('/app/index.ts'), `The ${platform} source map does not list /app/index.ts`);
    assert.deepEqual(
      sourcePaths.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path)),
      [],
      `The ${platform} bundle holds development code`,
    );
    assert(
      !readFileSync(bundlePath).includes(DEV_ENTITLEMENT_TOKEN),
      `The ${platform} bundle holds the dev token`,
    );
  }
}
