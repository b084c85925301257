// Checks the production app as far as that is possible without Xcode and the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundles, checkServerUrlRequired } from './checkBundles';
import { checkProjects } from './checkProjects';

const CHECKS = {
  'A build without an HTTPS server address fails': checkServerUrlRequired,
  'The native projects hold both widgets, the Swift modules and the App Intent': checkProjects,
  'The iOS and Android bundles hold no development code': checkBundles,
};

for (const [description, runCheck] of Object.entries(CHECKS)) {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'tallyroll-native-'));
  try {
    runCheck(temporaryDirectory);
    console.log(`✓ ${description}`);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
