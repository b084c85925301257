// Exports the development entry for the browser and serves it on the port given as the argument.
import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

const devDirectory = join(__dirname, '../../../dev');

execSync('npx expo export --platform web --output-dir dist', {
  cwd: devDirectory,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
createServer(sirv(join(devDirectory, 'dist'), { single: true })).listen(Number(process.argv[2]), '127.0.0.1');
