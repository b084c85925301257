import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import {
  createBlankImage,
  createCommandImage,
  createFakePool,
} from '../../../test/recognition/createFakePool';

const POLL_OPTIONS = { timeout: 30_000 };

async function startPool(options = {}) {
  const pool = createFakePool(options);
  onTestFinished(() => pool.close());
  await pool.startup;
  const runCommand = async (command) => pool.recognize(await createCommandImage(command));
  const getProcessId = async (command = 'read') => Number((await runCommand(command)).store);
  return { pool, runCommand, getProcessId };
}

function isRunning(processId) {
  try {
    process.kill(processId, 0);
  } catch {
    return false;
  }
  // In a container without an init process, an orphan that has exited stays a zombie.
  const statusPath = `/proc/${processId}/stat`;
  return !(existsSync(statusPath) && readFileSync(statusPath, 'utf8').includes(') Z '));
}

it('becomes ready once a process has started', async () => {
  const pool = createFakePool();
  onTestFinished(() => pool.close());
  expect(pool.isReady()).toBe(false);
  await expect.poll(() => pool.isReady(), POLL_OPTIONS).toBe(true);
});

it('stays unready and fails scans when its processes cannot start', async () => {
  const { pool, runCommand } = await startPool({ workerArguments: ['failToStart'] });
  await expect(runCommand('read')).rejects.toThrow('terminated');
  expect(pool.isReady()).toBe(false);
});

it('runs simultaneous scans in separate processes', async () => {
  const { getProcessId } = await startPool({ processCount: 2 });
  const [first, second] = await Promise.all([getProcessId('sleep 1000'), getProcessId('sleep 1000')]);
  expect(first).not.toBe(second);
});

it("turns a process's refusal into an ApiError", async () => {
  const { runCommand } = await startPool();
  await expect(runCommand('refuse')).rejects.toMatchObject({ name: 'ApiError', code: 'noReceiptFound' });
});

it('fails the scan that crashed a process and replaces the process', async () => {
  const { runCommand, getProcessId } = await startPool();
  const crashedId = await getProcessId();
  await expect(runCommand('crash')).rejects.toThrow('terminated');
  expect(await getProcessId()).not.toBe(crashedId);
});

it('loses no scan to a process that died while idle', async () => {
  const { getProcessId } = await startPool();
  const killedId = await getProcessId();
  process.kill(killedId, 'SIGKILL');
  await expect.poll(() => isRunning(killedId), POLL_OPTIONS).toBe(false);
  expect(await getProcessId()).not.toBe(killedId);
});

it('times out a blocked process and replaces it', async () => {
  const { runCommand, getProcessId } = await startPool({ timeoutMs: 3000 });
  const blockedId = await getProcessId();
  await expect(runCommand('block')).rejects.toMatchObject({ code: 'recognitionTimeout' });
  await expect.poll(() => isRunning(blockedId), POLL_OPTIONS).toBe(false);
  await expect.poll(() => getProcessId(), POLL_OPTIONS).not.toBe(blockedId);
});

it('refuses a file that is not an image without a process', async () => {
  const { pool } = await startPool({ workerArguments: ['failToStart'] });
  await expect(pool.recognize(Buffer.from('%PDF-1.7'))).rejects.toMatchObject({ code: 'unsupportedImage' });
});

it('refuses a 60-megapixel image without a process', async () => {
  const { pool } = await startPool({ workerArguments: ['failToStart'] });
  const image = await createBlankImage(10_000, 6000).jpeg({ optimiseCoding: false }).toBuffer();
  await expect(pool.recognize(image)).rejects.toMatchObject({ code: 'imageTooLarge' });
});

it('ends its processes on close', async () => {
  const { pool, getProcessId } = await startPool();
  const processId = await getProcessId();
  await pool.close();
  expect(isRunning(processId)).toBe(false);
});

it('closes although a process has died', async () => {
  const { pool, getProcessId } = await startPool();
  const killedId = await getProcessId();
  process.kill(killedId, 'SIGKILL');
  await expect.poll(() => isRunning(killedId), POLL_OPTIONS).toBe(false);
  await expect(pool.close()).resolves.toBeUndefined();
});

it('starts no process after close', async () => {
  const { pool, runCommand } = await startPool();
  await pool.close();
  await expect(runCommand('read')).rejects.toThrow('closed');
});

it('ends its processes when the parent is killed', async () => {
  const parentPath = join(__dirname, '../../../test/recognition/poolParent.ts');
  const parent = spawn(process.execPath, ['--require', 'tsx/cjs', parentPath]);
  const childId = Number(String(await once(parent.stdout, 'data')));
  expect(isRunning(childId)).toBe(true);
  parent.kill('SIGKILL');
  await expect.poll(() => isRunning(childId), POLL_OPTIONS).toBe(false);
});
