import { ApiError } from '@tallyroll/common/api/errors';
import { FREE_SCANS_PER_MONTH, type Quota } from '@tallyroll/common/api/quota';
import { RECOGNITION_TIMEOUT_MS } from '@tallyroll/common/api/scan';

import type { Database, Queryable } from '../database/Database';

/** Longer than any recognition, so only the reservation of a crashed instance expires. */
const RESERVATION_SECONDS = (2 * RECOGNITION_TIMEOUT_MS) / 1000;
const RETRY_AFTER_SECONDS = 3;

export interface Scan {
  installId: string;
  /** Equal for the attempts of one scan, which count once. */
  digest: Buffer;
}

interface Reservation extends Scan {
  id: string;
  month: string;
}

/** The monthly allowance of free scans. Its state is in PostgreSQL, so all instances share it. */
export class ScanQuota {
  constructor(private readonly database: Database) {}

  async getQuota(installId: string): Promise<Quota> {
    const month = getUtcMonth();
    const [row] = await this.database.query<{ usedCount: number }>(
      `SELECT count(*)::int AS "usedCount" FROM scans
       WHERE install_id = $1 AND month = $2 AND reserved_until IS NULL`,
      [installId, month],
    );
    return { month, usedCount: row!.usedCount, limit: FREE_SCANS_PER_MONTH };
  }

  /** Runs `recognize` under a reservation, and counts `scan` only if it resolves. */
  async runCountedScan<Result>(
    scan: Scan,
    recognize: () => Promise<Result>,
  ): Promise<{ result: Result; quota: Quota }> {
    const reservation = await this.reserveScan(scan);
    try {
      const result = await recognize();
      await this.countScan(reservation);
      return { result, quota: await this.getQuota(scan.installId) };
    } catch (error) {
      // This also reverts a scan that counted but whose reply failed. A reservation that cannot be
      // deleted now expires, so the original error is the one to report.
      await deleteReservation(this.database, reservation).catch(() => {});
      throw error;
    }
  }

  async deleteUsage(installId: string): Promise<void> {
    await this.database.query('DELETE FROM scans WHERE install_id = $1', [installId]);
  }

  /** Keeps the previous month, so that a retry across the month boundary still counts once. */
  async purgeOldMonths(): Promise<void> {
    await this.database.query('DELETE FROM scans WHERE month < $1', [getUtcMonth(-1)]);
  }

  private async reserveScan(scan: Scan): Promise<Reservation> {
    const month = getUtcMonth();
    const result = await this.database.runTransaction(async (transaction) => {
      const { isCounted, usedCount, otherReservationCount } = await lockUsage(transaction, scan, month);
      if (!isCounted && usedCount >= FREE_SCANS_PER_MONTH) return createQuotaError();
      if (!isCounted && usedCount + otherReservationCount >= FREE_SCANS_PER_MONTH) {
        // A scan in progress may still fail, so the quota is not yet known to be used up.
        return new ApiError('serverBusy', 'The remaining free scans are in progress.', RETRY_AFTER_SECONDS);
      }
      const [row] = await transaction.query<{ id: string }>(
        `INSERT INTO scans (install_id, month, digest, reserved_until)
         VALUES ($1, $2, $3, now() + make_interval(secs => $4)) RETURNING id`,
        [scan.installId, month, scan.digest, RESERVATION_SECONDS],
      );
      return { ...scan, id: row!.id, month };
    });
    // A refusal is returned rather than thrown, because a rejected transaction closes its connection.
    if (result instanceof ApiError) throw result;
    return result;
  }

  private countScan(reservation: Reservation): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const { isCounted, usedCount } = await lockUsage(transaction, reservation, reservation.month);
      if (isCounted) return deleteReservation(transaction, reservation);
      // Other scans may have used up the quota after this reservation expired.
      if (usedCount >= FREE_SCANS_PER_MONTH) throw createQuotaError();
      await transaction.query('UPDATE scans SET reserved_until = NULL WHERE id = $1', [reservation.id]);
    });
  }
}

/** Serialises the transactions of `installId` across instances, and returns its usage in `month`. */
async function lockUsage(transaction: Queryable, { installId, digest }: Scan, month: string) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1::uuid::text, 0))', [installId]);
  const [usage] = await transaction.query<{
    isCounted: boolean;
    usedCount: number;
    otherReservationCount: number;
  }>(
    `SELECT
       count(*) FILTER (WHERE reserved_until IS NULL AND digest = $3) > 0 AS "isCounted",
       count(*) FILTER (WHERE reserved_until IS NULL AND month = $2)::int AS "usedCount",
       count(DISTINCT digest) FILTER (WHERE reserved_until > now() AND month = $2 AND digest <> $3)::int
         AS "otherReservationCount"
     FROM scans WHERE install_id = $1`,
    [installId, month, digest],
  );
  return usage!;
}

async function deleteReservation(database: Queryable, { id }: Reservation): Promise<void> {
  await database.query('DELETE FROM scans WHERE id = $1', [id]);
}

function createQuotaError(): ApiError {
  return new ApiError('quotaExceeded', `All ${FREE_SCANS_PER_MONTH} free scans of this month are used.`);
}

/** Returns the current UTC month plus `monthOffset`, as YYYY-MM. */
function getUtcMonth(monthOffset = 0): string {
  const now = new Date();
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthOffset)).toISOString().slice(0, 7);
}
