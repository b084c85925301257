import { describe, expect, it } from 'vitest';

import { summarizeCsv } from '../../../../../test/statements/parseTestStatement';

// The rows are invented. A bank's name marks an approximation of its export.
describe('Ukrainian and Russian layouts', () => {
  it('reads English names for card and operation amounts (monobank)', () => {
    const csv = `
      "Date and time",Description,MCC,"Card currency amount, (UAH)","Operation amount","Operation currency","Exchange rate","Commission, (UAH)","Cashback amount, (UAH)",Balance
      "14.03.2025 10:00:00","Nimbus Apps",5734,-415.0,-10.0,USD,41.5,—,—,585.0
      "13.03.2025 10:00:00","Каса Обрій",6011,-1009.0,-1000.0,UAH,—,9.0,—,1000.0`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -415.00 UAH Nimbus Apps (-10.00 USD)',
      '2025-03-13 -1009.00 UAH Каса Обрій [cash]',
    ]);
  });

  it('reads local currency words and a time column (PrivatBank, older)', () => {
    const csv = `
      Выписка по Вашим картам за период 01.03.2021 - 20.03.2021
      Дата;Время;Категория;Карта;Описание операции;Сумма в валюте карты;Валюта карты;Сумма в валюте транзакции;Валюта транзакции;Остаток на конец периода;Валюта остатка
      14.03.2021;10:12;Интернет;5168 **** **** 1234;Nimbus Apps;-280,5;грн;10;долл;719,5;грн`;
    expect(summarizeCsv(csv)).toEqual(['2021-03-14 -280.50 UAH Nimbus Apps (-10.00 USD)']);
  });

  it('reads a posting date and a fee that is included (PUMB)', () => {
    const csv = `
      Дата та час операції;Дата відображення;Сума операції;Сума у валюті рахунку;Сума комісії;Номер картки;Деталі операції;Опис операції
      2025-03-14 10:12:00;2025-03-15;-248.70 UAH;-248.70 UAH;0.00 UAH;535528******1234;Крамниця Їжачок;Покупка
      2025-03-16 11:00:00;2025-03-17;-10.00 USD;-415.00 UAH;0.00 UAH;535528******1234;Nimbus Apps;Покупка`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -248.70 UAH Крамниця Їжачок',
      '2025-03-16 -415.00 UAH Nimbus Apps (-10.00 USD)',
    ]);
  });

  it('reads a business account with a correspondent (Oschadbank)', () => {
    const csv = `
      ЄДРПОУ;МФО;Рахунок;Валюта;Дата операції;Код операції;МФО банка;Назва банка;Рахунок кореспондента;ЄДРПОУ кореспондента;Кореспондент;Документ;Дата документу;Дебет;Кредит;Призначення платежу;Гривневе покриття
      12345678;300465;UA213223130000026007233566001;UAH;14.03.2025 10:12;1;305299;Банк Обрій;UA213223130000026007233566002;87654321;ТОВ Ґанок;17;13.03.2025;530.00;;Оплата за книги;530.00`;
    expect(summarizeCsv(csv)).toEqual(['2025-03-14 -530.00 UAH ТОВ Ґанок']);
  });

  it("reads an amount converted to the account's currency (VTB)", () => {
    const csv = `
      Номер карты/счета/договора;Дата операции;Дата обработки;Сумма операции;Валюта операции;Сумма пересчитанная в валюту счета;Валюта счета;Основание;Статус
      '427229XXXXXX1234;2021-03-14 10:12:00;2021-03-16;-10,00;USD;-740,00;RUR;Nimbus Apps;Исполнено
      '427229XXXXXX1234;2021-03-17 10:12:00;;-315,40;RUR;-315,40;RUR;Пекарня Колосок;В обработке
      '427229XXXXXX1234;2021-03-18 10:12:00;;-99,00;RUR;-99,00;RUR;Кино;Отклонено`;
    expect(summarizeCsv(csv)).toEqual([
      '2021-03-14 -740.00 RUB Nimbus Apps (-10.00 USD)',
      '2021-03-17 -315.40 RUB Пекарня Колосок [pending]',
    ]);
  });

  it('reads each currency before its amount (Raiffeisen)', () => {
    const csv = `
      Дата транзакции;Описание;Валюта операции;Сумма в валюте операции;Валюта счета;Сумма в валюте счета
      14.03.2021 00:00;NIMBUS APPS;USD;-10.00;RUB;-1 740.00`;
    expect(summarizeCsv(csv)).toEqual(['2021-03-14 -1740.00 RUB NIMBUS APPS (-10.00 USD)']);
  });

  it('reads two pairs of income and expense columns (Raiffeisen, newer)', () => {
    const csv = `
      Дата операции;Выполнено банком;Номер документа;Поступления;Расходы;Валюта;Детали операции (назначение платежа);Номер карты
      14.03.2025 10:12;15.03.2025;ZP001;;315,40;RUB;Пекарня Колосок;**1234
      17.03.2025 09:00;17.03.2025;ZP002;84 200,00;;RUB;Зарплата;`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -315.40 RUB Пекарня Колосок',
      '2025-03-17 84200.00 RUB Зарплата',
    ]);
  });

  it('reads camel-case names and a direction in words (Alfa-Bank, newer)', () => {
    const csv = `
      operationDate,transactionDate,accountName,accountNumber,cardName,cardNumber,merchant,amount,currency,status,category,mcc,type,comment,bonusValue,bonusTitle
      14.03.2025,15.03.2025,Текущий счёт,40817810000000001234,Карта,220015******1234,Пекарня Колосок,315.4,RUR,Выполнен,Продукты,5462,Списание,,,
      17.03.2025,17.03.2025,Текущий счёт,40817810000000001234,,,ООО Ветерок,84200,RUR,Выполнен,Пополнения,,Пополнение,,,`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -315.40 RUB Пекарня Колосок',
      '2025-03-17 84200.00 RUB ООО Ветерок',
    ]);
  });

  it('treats amounts without a plus as spending (Sberbank)', () => {
    const csv = `
      Дата;Категория;Описание;Сумма в валюте счёта;Остаток
      14 марта 2025 г., 10:12;Супермаркеты;Пекарня Колосок;315,40 ₽;684,60 ₽
      17 мар. 2025, 09:00;Прочее;ООО Ветерок;+84 200,00 ₽;84 884,60 ₽
      18 марта 2025, 09:00;Выдача наличных;Отделение 9038;5 000,00 ₽;79 884,60 ₽`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -315.40 RUB Пекарня Колосок',
      '2025-03-17 84200.00 RUB ООО Ветерок',
      '2025-03-18 -5000.00 RUB Отделение 9038 [cash]',
    ]);
  });

  it('joins a header of two rows, with Latin letters in it', () => {
    const csv = `
      Дaтa;Oписание;Cумма;
      ;;Дебет;Кредит
      14.03.2025;Пекарня Колосок;315,40;
      17.03.2025;ООО Ветерок;;84 200,00
      Итого;;315,40;84 200,00`;
    expect(summarizeCsv(csv)).toEqual([
      '2025-03-14 -315.40 Пекарня Колосок',
      '2025-03-17 84200.00 ООО Ветерок',
    ]);
  });
});
