import { describe, expect, it } from 'vitest';

import { summarizeCsv } from '../../../../../test/statements/parseTestStatement';

// The rows are invented. A bank's name marks an approximation of its export.
describe('Spanish-language layouts', () => {
  it('reads amounts under a title with a balance (Santander)', () => {
    const csv = `
      ;;Cuenta;Fecha
      ;;ES9121000418450200051332;20/03/2025 | 10:00:00
      ;;Titular;Saldo
      ;;ANA EJEMPLO;1.234,56 EUR
      FECHA OPERACIÓN;FECHA VALOR;CONCEPTO;IMPORTE EUR;SALDO
      14/03/2025;14/03/2025;Compra Frutería Abubilla;-8,45;1.234,56
      13/03/2025;13/03/2025;Reintegro, Cajero 0049;-50,00;1.243,01`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -8.45 EUR Compra Frutería Abubilla',
      '2025-03-13 -50.00 EUR Reintegro, Cajero 0049 [cash]',
    ]);
  });

  it('reads pipes without a header (Sabadell)', () => {
    const csv = `
      14/03/2025|COMPRA TARJ. 5402XXXXXXXX1234 FRUTERIA|14/03/2025|-8.45|991.55||5402__1234
      13/03/2025|NOMINA TALLERES ENCINA|13/03/2025|900.00|1000.00|B12345678|`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -8.45 COMPRA TARJ. 5402XXXXXXXX1234 FRUTERIA',
      '2025-03-13 900.00 NOMINA TALLERES ENCINA',
    ]);
  });

  it('reads a currency code glued to the amount (imagin)', () => {
    const csv = `
      Concepto;Fecha;Importe;Saldo
      FRUTERIA ABUBILLA;14/03/2025;-8,45EUR;1.991,55EUR
      REINT.CAJERO;13/03/2025;-20,00EUR;2.000,00EUR`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -8.45 EUR FRUTERIA ABUBILLA',
      '2025-03-13 -20.00 EUR REINT.CAJERO [cash]',
    ]);
  });

  it('reads "Ingreso" and "Gasto" as a pair (CaixaBank, detailed)', () => {
    const csv = `
      Número de cuenta;Oficina;Divisa;F. Operación;F. Valor;Ingreso (+);Gasto (-);Saldo (+);Saldo (-);Concepto común;Concepto propio;Referencia 1;Concepto complementario 1
      2100 0418 45 0200051332;0418;EUR;14/03/2025;14/03/2025;;8,45;991,55;;12;040;000000000000;FRUTERIA ABUBILLA
      2100 0418 45 0200051332;0418;EUR;15/03/2025;15/03/2025;900,00;;1.891,55;;15;002;000000000000;TALLERES ENCINA`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -8.45 EUR FRUTERIA ABUBILLA',
      '2025-03-15 900.00 EUR TALLERES ENCINA',
    ]);
  });

  it('reads Spanish month names and names the peso (Santander México)', () => {
    const csv = `
      Moneda:,MXN
      FECHA,HORA,SUCURSAL,CONCEPTO,RETIRO,DEPOSITO,SALDO,REFERENCIA
      14/Ene/2025,10:15,0981,CONSUMO TAQUERIA SOL,$185.00,,"$4,815.00",1234567
      15/Ene/2025,09:00,0981,ABONO NOMINA,,"$12,000.00","$16,815.00",7654321`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-01-14 -185.00 MXN CONSUMO TAQUERIA SOL',
      '2025-01-15 12000.00 MXN ABONO NOMINA',
    ]);
  });

  it('reads whole pesos with thousands separators (Banco de Chile)', () => {
    const csv = `
      Moneda: CLP
      Fecha;Descripción;Canal o Sucursal;Cargos (CLP);Abonos (CLP);Saldo (CLP)
      14/03/2025;Pago: Panadería Sur;Internet;4.590;;995.410
      17/03/2025;Giro cajero automático;Oficina;20.000;;975.410`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -4590 CLP Pago: Panadería Sur',
      '2025-03-17 -20000 CLP Giro cajero automático [cash]',
    ]);
  });

  it('reads compact dates without a header (Bancolombia)', () => {
    const csv = `
      123-456789-01, 700, , 20250314, , -18500.00, 1234, COMPRA EN TIENDA ROBLE, 0,
      123-456789-01, 700, , 20250315, , 2500000.00, 4321, PAGO DE NOMINA, 0,`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -18500.00 COMPRA EN TIENDA ROBLE',
      '2025-03-15 2500000.00 PAGO DE NOMINA',
    ]);
  });

  it('skips a summary table above the transactions (Mercado Pago)', () => {
    const csv = `
      INITIAL_BALANCE;CREDITS;DEBITS;FINAL_BALANCE
      1.000,00;500,00;-120,50;1.379,50

      RELEASE_DATE;TRANSACTION_TYPE;REFERENCE_ID;TRANSACTION_NET_AMOUNT;PARTIAL_BALANCE
      14-03-2025;Pago Kiosco Luna;10020030040;-120,50;879,50
      15-03-2025;Transferencia recibida Ana;10020030041;500,00;1.379,50`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -120.50 Pago Kiosco Luna',
      '2025-03-15 500.00 Transferencia recibida Ana',
    ]);
  });

  it('skips a reverted payment (Revolut)', () => {
    const csv = `
      Tipo,Producto,Fecha de inicio,Fecha de finalización,Descripción,Importe,Comisión,Divisa,State,Saldo
      Pago con tarjeta,Actual,2025-03-14 10:00:00,2025-03-15 10:00:00,Bar Mirlo,-6.00,0.00,EUR,COMPLETADO,94.00
      Pago con tarjeta,Actual,2025-03-16 10:00:00,,Taxi,-9.00,0.00,EUR,REVERTIDO,`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -6.00 EUR Bar Mirlo']);
  });
});
