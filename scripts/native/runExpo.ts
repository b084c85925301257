import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const REPOSITORY_DIRECTORY = join(__dirname, '../..');
export const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'app');

/** The reserved `.invalid` domain never resolves. The checks send no request to it. */
const PLACEHOLDER_SERVER_URL = 'https://tallyroll.invalid';

interface RunOptions {
  appDirectory?: string;
  serverUrl?: string;
  /** A script in the `bin` directory of the expo package. */
  program?: 'cli' | 'autolinking';
}

/** Runs Expo offline and returns its standard output. Throws its standard error if it fails. */
export function runExpo(
  commandArguments: string[],
  { appDirectory = APP_DIRECTORY, serverUrl = PLACEHOLDER_SERVER_URL, program = 'cli' }: RunOptions = {},
): string {
  const scriptPath = require.resolve(`expo/bin/${program}`);
  const { status, stdout, stderr } = spawnSync(process.execPath, [scriptPath, ...commandArguments], {
    cwd: appDirectory,
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      SERVER_URL: serverUrl,
    },
  });
  if (status !== 0)
    throw new Error(`expo ${commandArguments.join(' ')} exited with status ${status}\n${stderr}`);
  return stdout;
}
