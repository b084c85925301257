// A recognition process that does what the text after the image's last line break says.
import { setTimeout } from 'node:timers/promises';
import workerpool from 'workerpool';

if (process.argv[2] === 'failToStart') process.exit(1);

workerpool.worker({
  checkReadiness() {},
  async recognizeReceipt(image) {
    workerpool.workerEmit('started');
    const [command, argument] = Buffer.from(image).toString('latin1').split('\n').at(-1).split(' ');
    if (command === 'crash') process.kill(process.pid, 'SIGKILL');
    if (command === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
    if (command === 'sleep') await setTimeout(Number(argument));
    if (command === 'refuse') return { code: 'noReceiptFound', message: 'No receipt.' };
    return { receipt: { store: String(process.pid) } };
  },
});
