// Starts the API, which first migrates the database, and Expo. When either stops, so does the other.
import { spawn } from 'node:child_process';
import { join } from 'node:path';

import { readConfig, serverConfigSchema } from '../server/src/config';
import { exitWithError } from '../server/src/exitWithError';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

function startDevelopment(): void {
  const { PORT } = readConfig(serverConfigSchema, process.env);
  const children = [
    spawn(process.execPath, ['--import', 'tsx', join(__dirname, 'server/main.ts')], {
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
    // Expo gets the terminal's input, for its QR code and keyboard commands.
    spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--go', ...process.argv.slice(2)], {
      cwd: __dirname,
      env: { ...process.env, EXPO_PUBLIC_SERVER_PORT: String(PORT) },
      stdio: 'inherit',
    }),
  ];

  const stopChildren = () => children.forEach((child) => child.kill());
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  for (const child of children) {
    child.on('exit', (exitCode) => {
      process.exitCode ||= exitCode ?? 0;
      stopChildren();
    });
  }
}

try {
  startDevelopment();
} catch (error) {
  exitWithError(error);
}
