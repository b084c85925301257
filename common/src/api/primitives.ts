import { z } from 'zod';

export const decimalSchema = z.string().regex(/^-?\d+(\.\d+)?$/);
export const calendarDateSchema = z.iso.date();
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);
export const confidenceSchema = z.number().min(0).max(1);

export const INSTALL_ID_HEADER = 'x-install-id';
export const SCAN_ID_HEADER = 'x-scan-id';
/** Carries the signed App Store transaction that proves Premium. */
export const ENTITLEMENT_HEADER = 'x-entitlement';
