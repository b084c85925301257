import { describe, expect, it } from 'vitest';

import { summarizeCsv } from '../../../../../test/statements/parseTestStatement';

// The rows are invented. A bank's name marks an approximation of its export.
describe('Portuguese-language layouts', () => {
  it('puts the description before the history (Inter)', () => {
    const csv = `
      Extrato Conta Corrente
      Conta ;12345678
      Período ;01/03/2025 a 20/03/2025
      Saldo ;1.234,56

      Data Lançamento;Histórico;Descrição;Valor;Saldo
      14/03/2025;Pix enviado ;Quitanda Sabiá;-58,30;1.234,56
      13/03/2025;Pix enviado ;Oficina Tucano;-100,00;1.292,86`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -58.30 Quitanda Sabiá',
      '2025-03-13 -100.00 Oficina Tucano',
    ]);
  });

  it('flips a card bill with symbols (Inter)', () => {
    const csv = `
      "Data","Lançamento","Categoria","Tipo","Valor"
      "14/03/2025","QUITANDA SABIA","SUPERMERCADO","Compra à vista","R$ 58,30"
      "15/03/2025","PAGAMENTO ON LINE","OUTROS","Compra à vista","-R$ 900,00"
      "16/03/2025","LOJA JABUTI","COMPRAS","Parcela 1/3","R$ 120,00"`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -58.30 BRL QUITANDA SABIA',
      '2025-03-15 900.00 BRL PAGAMENTO ON LINE',
      '2025-03-16 -120.00 BRL LOJA JABUTI',
    ]);
  });

  it('skips totals and continuation lines (Bradesco)', () => {
    const csv = `
      Extrato de: Ag: 1234 | Conta: 12345-6 | Entre 01/03/2025 e 20/03/2025
      Data;Histórico;Docto.;Crédito (R$);Débito (R$);Saldo (R$);
      28/02/25;SALDO ANTERIOR;;;;"1.000,00";
      14/03/25; Cartao Visa Electron;0012345;;"-58,30";"941,70";
      ;Quitanda Sabia;;
      17/03/25; Saque c/c Bdn;0054321;;"-200,00";"741,70";
      ;Total;;"0,00";"-258,30";"741,70"`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -58.30 BRL Cartao Visa Electron',
      '2025-03-17 -200.00 BRL Saque c/c Bdn [cash]',
    ]);
  });

  it('skips daily and spaced balance rows (Banco do Brasil)', () => {
    const csv = `
      "Data","Lançamento","Detalhes","N° documento","Valor","Tipo Lançamento"
      "28/02/2025","Saldo Anterior","","","1.000,00",""
      "14/03/2025","Compra com Cartão","14/03 10:12 QUITANDA SABIA","123456","-58,30","Saída"
      "00/00/0000","Saldo do dia","","","941,70",""
      "31/03/2025","S A L D O","","","941,70",""`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -58.30 Compra com Cartão']);
  });

  it('reads compact dates and a mark column (Caixa)', () => {
    const csv = `
      "Conta";"Data_Mov";"Nr_Doc";"Historico";"Valor";"Deb_Cred"
      "0123001000012345";"20250314";"141012";"COMPRA ELO";"58.30";"D"
      "0123001000012345";"20250317";"000001";"CRED TED";"900.00";"C"`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -58.30 COMPRA ELO', '2025-03-17 900.00 CRED TED']);
  });

  it('reads marks inside the amount cell (Sicoob)', () => {
    const csv = `
      DATA;DOCUMENTO;HISTÓRICO;VALOR
      14/03/2025;Pix;QUITANDA SABIA;58,30 D
      17/03/2025;123;TECELAGEM AURORA;4.320,00 C
      17/03/2025;;SALDO DO DIA;4.261,70 C`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -58.30 QUITANDA SABIA',
      '2025-03-17 4320.00 TECELAGEM AURORA',
    ]);
  });

  it('takes the real amount beside a dollar amount (C6 card)', () => {
    const csv = `
      Data de Compra;Nome no Cartão;Final do Cartão;Categoria;Descrição;Parcela;Valor (em US$);Cotação (em R$);Valor (em R$)
      14/03/2025;ANA EXEMPLO;1234;Serviços;NIMBUS APPS;Única;10.00;5.80;58.00
      15/03/2025;ANA EXEMPLO;1234;Mercado;QUITANDA SABIA;Única;0;0;58.30
      16/03/2025;ANA EXEMPLO;1234;-;Inclusao de Pagamento;Única;0;0;-900.00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -58.00 BRL NIMBUS APPS',
      '2025-03-15 -58.30 BRL QUITANDA SABIA',
      '2025-03-16 900.00 BRL Inclusao de Pagamento',
    ]);
  });

  it('reads zeros in the unused column of a pair (C6 account)', () => {
    const csv = `
      Data Lançamento,Data Contábil,Título,Descrição,Entrada(R$),Saída(R$),Saldo do Dia(R$)
      14/03/2025,14/03/2025,Pix enviado para Ana,Pix enviado para Ana,0.00,58.30,941.70`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -58.30 BRL Pix enviado para Ana']);
  });

  it('reads three columns without a header (Itaú)', () => {
    const csv = `
      14/03/2025;RSHOP-QUITANDA SA-14/03;-58,30
      17/03/2025;SAQUE 24H 12345678;-200,00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -58.30 RSHOP-QUITANDA SA-14/03',
      '2025-03-17 -200.00 SAQUE 24H 12345678 [cash]',
    ]);
  });

  it('reads a time after "às" (XP)', () => {
    const csv = `
      Data;Descricao;Valor;Saldo
      14/03/25 às 10:12:00;Pix enviado para Ana;-R$ 58,30;R$ 941,70`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -58.30 BRL Pix enviado para Ana']);
  });

  it('reads padded cells (Caixa Geral de Depósitos)', () => {
    const csv = `
      Conta ;0123456789000 - EUR - Conta à ordem
      Data de início ;01-03-2025
      Data mov. ;Data valor ;Descrição ;Débito ;Crédito ;Saldo contabilístico ;Saldo disponível ;Categoria ;
      14-03-2025;14-03-2025;LEVANTAMENTO Rua Augusta ;40,00;;960,00;960,00;Levantamentos ;
       ; ; ; ;Saldo contabilístico ;960,00 EUR ; ; ;`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -40.00 EUR LEVANTAMENTO Rua Augusta [cash]']);
  });
});
