import { describe, expect, it } from 'vitest';

import { summarizeCsv } from '../../../../../test/statements/parseTestStatement';

// The rows are invented. A bank's name marks an approximation of its export.
describe('English-language layouts', () => {
  it('ignores a sort code that looks like a date (Lloyds)', () => {
    const csv = `
      Transaction Date,Transaction Type,Sort Code,Account Number,Transaction Description,Debit Amount,Credit Amount,Balance,
      14/03/2025,DEB,'11-02-23,12345678,KESTREL COFFEE,3.20,,996.80
      13/03/2025,CPT,'11-02-23,12345678,LOYD HIGH STREET,20.00,,1000.00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -3.20 KESTREL COFFEE',
      '2025-03-13 -20.00 LOYD HIGH STREET [cash]',
    ]);
  });

  it('reads a memo with an unquoted comma (Barclays)', () => {
    const csv = `
      Number,Date,Account,Amount,Subcategory,Memo
       ,14/03/2025,20-11-22 12345678,-3.20,PAYMENT,KESTREL COFFEE\tON 13 MAR BCC
       ,17/03/2025,20-11-22 12345678,-14.65,PAYMENT,MARLOW, GREENGROCER`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -3.20 KESTREL COFFEE ON 13 MAR BCC',
      '2025-03-17 -14.65 MARLOW',
    ]);
  });

  it('reads three columns without a header (HSBC)', () => {
    const csv = `
      14/03/2025,KESTREL COFFEE LONDON ))),-3.20
      17/03/2025,OAKLINE LABS CR,"2,180.55"`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -3.20 KESTREL COFFEE LONDON )))',
      '2025-03-17 2180.55 OAKLINE LABS CR',
    ]);
  });

  it("reads guarded text and spaces after the header's commas (NatWest)", () => {
    const csv = `

      Date, Type, Description, Value, Balance, Account Name, Account Number

      14/03/2025,POS,"'1234 13MAR25 , KESTREL COFFEE",-3.20,996.80,"'SMITH J","'600001-12345678",
      17/03/2025,C/L,"'TESCO BANK 16MAR",-20.00,976.80,"'SMITH J","'600001-12345678",`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -3.20 1234 13MAR25 , KESTREL COFFEE',
      '2025-03-17 -20.00 TESCO BANK 16MAR [cash]',
    ]);
  });

  it('skips an undated opening balance (Starling)', () => {
    const csv = `
      Date,Counter Party,Reference,Type,Amount (GBP),Balance (GBP),Spending Category,Notes
      ,Opening Balance,,,,1000.00,,
      14/03/2025,Kestrel Coffee,KESTREL COFFEE LONDON,CONTACTLESS,-3.20,996.80,EATING_OUT,`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -3.20 GBP Kestrel Coffee']);
  });

  it("reads a credit mark on a card's amounts (Nationwide card)", () => {
    const csv = `
      Date,Transactions,Location,Amount
      14 Mar 25,KESTREL COFFEE,LONDON,£3.20
      20 Mar 25,DIRECT DEBIT PAYMENT,,£250.00 CR`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -3.20 GBP KESTREL COFFEE',
      '2025-03-20 250.00 GBP DIRECT DEBIT PAYMENT',
    ]);
  });

  it('reads a direction and a fee outside the amount (Wise history)', () => {
    const csv = `
      ID,Status,Direction,"Created on","Finished on","Source fee amount","Source fee currency","Target fee amount","Target fee currency","Source name","Source amount (after fees)","Source currency","Target name","Target amount (after fees)","Target currency","Exchange rate",Reference,Batch
      CARD_TRANSACTION-101,COMPLETED,OUT,"2025-03-14 10:00:00","2025-03-14 10:00:00",0.05,GBP,,,"Jo Smith",10.00,GBP,"Cafe Amsel",11.90,EUR,1.19,,
      TRANSFER-102,COMPLETED,IN,"2025-03-15 10:00:00","2025-03-15 10:00:00",0.00,GBP,,,"Oakline Labs",500.00,GBP,"Jo Smith",500.00,GBP,1.0,,
      TRANSFER-103,CANCELLED,OUT,"2025-03-16 10:00:00","2025-03-16 10:00:00",0.00,GBP,,,"Jo Smith",20.00,GBP,"Al Brown",20.00,GBP,1.0,,`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -10.05 GBP Cafe Amsel (-11.90 EUR)',
      '2025-03-15 500.00 GBP Oakline Labs',
    ]);
  });

  it('reads named paid-out and paid-in columns (Revolut, older)', () => {
    const csv = `
      Completed Date ; Reference ; Paid Out (GBP) ; Paid In (GBP) ; Exchange Out; Exchange In; Balance (GBP); Category; Notes
      Mar 14, 2019 ; Kestrel Coffee ; 3.20 ;  ;  ;  ; 996.80; Restaurants; 
      March 17, 2019 ; Top-Up by *1234 ;  ; 1,000.00 ;  ;  ; 1,996.80; General; `;
    expect(summarizeCsv(csv)).toEqual([
      '2019-03-14 -3.20 GBP Kestrel Coffee',
      '2019-03-17 1000.00 GBP Top-Up by *1234',
    ]);
  });

  it('flips multi-line rows with positive purchases (American Express)', () => {
    const csv = `
      Date,Description,Amount,Extended Details,Appears On Your Statement As,Address,City/State,Zip Code,Country,Reference,Category
      03/14/2025,PLOVER DINER,21.75,"PLOVER DINER
      RESTAURANT",PLOVER DINER,1 ELM ST,"SALEM
      OR",97301,UNITED STATES,'320250730000000001',Restaurant-Restaurant
      03/20/2025,AUTOPAY PAYMENT - THANK YOU,-400.00,,AUTOPAY PAYMENT - THANK YOU,,,,,'320250790000000002',`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -21.75 PLOVER DINER',
      '2025-03-20 400.00 AUTOPAY PAYMENT - THANK YOU',
    ]);
  });

  it('flips rows without a header (American Express, older)', () => {
    const csv = `
      03/14/2019,"Reference: 320190730000001"," 21.75","PLOVER DINER","",
      03/15/2019,"Reference: 320190730000002"," 47.18","BRAMBLE HARDWARE","",`;
    expect(summarizeCsv(csv)).toEqual([
      '2019-03-14 -21.75 PLOVER DINER',
      '2019-03-15 -47.18 BRAMBLE HARDWARE',
    ]);
  });

  it('reads a pair beside a card number (Capital One)', () => {
    const csv = `
      Transaction Date,Posted Date,Card No.,Description,Category,Debit,Credit
      2025-03-14,2025-03-15,1234,PLOVER DINER,Dining,21.75,
      2025-03-20,2025-03-20,1234,CAPITAL ONE MOBILE PYMT,Payment/Credit,,400.00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -21.75 PLOVER DINER',
      '2025-03-20 400.00 CAPITAL ONE MOBILE PYMT',
    ]);
  });

  it('reads an unsigned amount with a type column (Capital One 360)', () => {
    const csv = `
      Account Number,Transaction Description,Transaction Date,Transaction Type,Transaction Amount,Balance
      1234,Monthly Interest Paid,03/31/25,Credit,1.25,941.25
      1234,ATM Withdrawal - ELM PLAZA,03/14/25,Debit,60,940`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-31 1.25 Monthly Interest Paid',
      '2025-03-14 -60.00 ATM Withdrawal - ELM PLAZA [cash]',
    ]);
  });

  it('reads negative credits (Citi)', () => {
    const csv = `
      Status,Date,Description,Debit,Credit,Member Name
      Cleared,03/14/2025,"PLOVER DINER",21.75,,JO SMITH
      Cleared,03/20/2025,"ONLINE PAYMENT, THANK YOU",,-400.00,JO SMITH
      Pending,03/21/2025,"JUNIPER CABS",16.40,,JO SMITH`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -21.75 PLOVER DINER',
      '2025-03-20 400.00 ONLINE PAYMENT, THANK YOU',
      '2025-03-21 -16.40 JUNIPER CABS [pending]',
    ]);
  });

  it('flips a card whose category names the credits (Discover)', () => {
    const csv = `
      Trans. Date,Post Date,Description,Amount,Category
      03/14/2025,03/15/2025,"ZORBLAX 123",47.18,"Merchandise"
      03/20/2025,03/20/2025,"DIRECTPAY FULL BALANCE",-400.00,"Payments and Credits"`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -47.18 ZORBLAX 123',
      '2025-03-20 400.00 DIRECTPAY FULL BALANCE',
    ]);
  });

  it('keeps signs beside a debit/credit column (Chase checking)', () => {
    const csv = `
      Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
      DEBIT,03/17/2025,"NON-CHASE ATM FEE-WITH",-3.00,FEE_TRANSACTION,937.00,,
      DEBIT,03/17/2025,"NON-CHASE ATM WITHDRAW 123456",-60.00,ATM,940.00,,
      CREDIT,03/14/2025,"OAKLINE LABS PAYROLL",900.00,ACH_CREDIT,1000.00,,`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-17 -3.00 NON-CHASE ATM FEE-WITH',
      '2025-03-17 -60.00 NON-CHASE ATM WITHDRAW 123456 [cash]',
      '2025-03-14 900.00 OAKLINE LABS PAYROLL',
    ]);
  });

  it('reads four decimals (U.S. Bank)', () => {
    const csv = `
      "Date","Transaction","Name","Memo","Amount"
      "2025-03-14","DEBIT","PLOVER DINER","24692165; 05812;","-21.7500"`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -21.75 PLOVER DINER']);
  });

  it('reads signs with spaces and skips balance lines (Venmo)', () => {
    const csv = `
      Account Statement - (@jo-smith) ,,,,,,,,,,
      ,ID,Datetime,Type,Status,Note,From,To,Amount (total),Amount (fee),Beginning Balance,Ending Balance
      ,,,,,,,,,,$10.00,
      ,4100000000000000001,2025-03-14T10:00:00,Payment,Complete,Pizza,Jo Smith,Al Brown,- $12.00,,,
      ,4100000000000000002,2025-03-15T10:00:00,Payment,Complete,Rent,Cy Green,Jo Smith,+ $400.00,,,
      ,,,,,,,,,,,$398.00`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -12.00 USD Al Brown', '2025-03-15 400.00 USD Cy Green']);
  });

  it('finds a pair and a balance without a header (TD)', () => {
    const csv = `
      03/14/2025,PLOVER DINER,21.75,,978.25
      03/15/2025,OAKLINE LABS PAY,,900.00,1878.25
      03/17/2025,JUNIPER CABS,16.40,,1861.85`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -21.75 PLOVER DINER',
      '2025-03-15 900.00 OAKLINE LABS PAY',
      '2025-03-17 -16.40 JUNIPER CABS',
    ]);
  });

  it('finds a debit column whose credit column is empty (CIBC)', () => {
    const csv = `
      2025-03-14,"ZORBLAX TORONTO, ON",21.75,,4500********1234`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -21.75 ZORBLAX TORONTO, ON']);
  });

  it('reads one amount column for each currency (RBC)', () => {
    const csv = `
      "Account Type","Account Number","Transaction Date","Cheque Number","Description 1","Description 2","CAD$","USD$"
      Chequing,01234-1234567,3/14/2025,,"PLOVER DINER","IDP PURCHASE - 1234",-21.75,,`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -21.75 CAD PLOVER DINER']);
  });

  it('reads compact dates beside a card number (BMO)', () => {
    const csv = `
      Following data is valid as of 20250320101500 (Year/Month/Day/Hour/Minute/Second)

      First Bank Card,Transaction Type,Date Posted, Transaction Amount,Description

      '5007660000001234',DEBIT,20250314,-21.75,[PR]PLOVER DINER
      '5007660000001234',CREDIT,20250315,900.0,[DN]OAKLINE LABS PAY`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -21.75 [PR]PLOVER DINER',
      '2025-03-15 900.00 [DN]OAKLINE LABS PAY',
    ]);
  });

  it('finds the amount before a signed balance without a header (CommBank)', () => {
    const csv = `
      17/03/2025,"-16.40","JUNIPER CABS SYDNEY","+1861.85"
      15/03/2025,"+900.00","Salary OAKLINE LABS","+1878.25"
      14/03/2025,"-21.75","PLOVER DINER","+978.25"`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-17 -16.40 JUNIPER CABS SYDNEY',
      '2025-03-15 900.00 Salary OAKLINE LABS',
      '2025-03-14 -21.75 PLOVER DINER',
    ]);
  });

  it('reads a narrative (Westpac)', () => {
    const csv = `
      Bank Account,Date,Narrative,Debit Amount,Credit Amount,Balance,Categories,Serial
      032000123456,14/03/2025,"WITHDRAWAL AT WESTPAC ATM SYDNEY",50.00,,950.00,CASH,`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -50.00 WITHDRAWAL AT WESTPAC ATM SYDNEY [cash]']);
  });

  it('reads a header in a language without keywords', () => {
    const csv = `
      Kirjauspäivä;Määrä;Saaja;Viite
      14.03.2025;-12,50;Kahvila Tiira;1232
      17.03.2025;900,00;Puutyö Oy;1245`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -12.50 Kahvila Tiira', '2025-03-17 900.00 Puutyö Oy']);
  });
});
