// The entry of a recognition process, whose argument is its thread count.
// The parser runs here too, so that the timeout covers it and it cannot block the server.
import { ApiError } from '@tallyroll/common/api/errors';
import { format } from 'date-fns/format';
import workerpool from 'workerpool';

import { loadMerchantIndex } from '../merchants/loadMerchantIndex';
import { createOcrEngine } from './ocr/createOcrEngine';
import { parseReceipt } from './parser/parseReceipt';
import type { WorkerMethods } from './workerProtocol';

async function startWorker(): Promise<void> {
  const merchantIndex = loadMerchantIndex();
  const engine = await createOcrEngine({ threadCount: Number(process.argv[2]) });
  const methods: WorkerMethods = {
    checkReadiness() {},
    async recognizeReceipt(image) {
      workerpool.workerEmit('started');
      try {
        const rows = await engine.readRows(image);
        const receipt = parseReceipt(rows, { today: format(new Date(), 'yyyy-MM-dd'), merchantIndex });
        return receipt
          ? { receipt }
          : { code: 'noReceiptFound', message: 'The image shows no readable receipt.' };
      } catch (error) {
        if (error instanceof ApiError) return { code: error.code, message: error.message };
        throw error;
      }
    },
  };
  // workerpool also exits this process when the parent's channel closes.
  workerpool.worker(methods);
}

// Ctrl+C reaches the whole process group. The parent finishes its scans and then ends this process.
process.on('SIGINT', () => {});
// A normal exit stops the threads, which aborts during inference, and a core dump would hold the photo.
process.on('exit', () => process.kill(process.pid, 'SIGKILL'));
void startWorker();
