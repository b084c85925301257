import type { Vocabulary } from './Vocabulary';

/** Card brands, and the summary terms of countries whose language is not one of the eight. */
export const INTERNATIONAL_VOCABULARY: Partial<Vocabulary> = {
  amountDue: 'te betalen, do zapłaty, att betala, k platbě, fizetendő, jumlah besar, jumlah perlu bayar',
  total: `totaal, suma pln, razem, celkem, spolu, totalt, i alt, yhteensä, összesen, ukupno, skupaj, toplam,
    jumlah`,
  subtotal: 'subtotaal, ara toplam, jumlah kecil',
  payment: `visa, mastercard, master card, master, maestro, amex, american express, v pay, paypal,
    apple pay, google pay, unionpay, tunai, bayaran, contant, pinnen, gotówka, karta, hotovost, kontant`,
  change: 'baki, kembali, kembalian, wisselgeld, reszta',
  tax: 'btw, ptu, dph, moms, mva, kdv, ppn, cukai, podatek, sprzed opod, kwota',
  discount: 'korting, rabat, sleva, diskaun, diskon',
  rounding: 'afronding, pembundaran, pelarasan, zaokrouhlení',
  deposit: 'statiegeld',
  metadata: 'www, http, https, paragon fiskalny, terima kasih, resit',
  address: 'jalan, jln, taman, lorong, persiaran, bandar, seksyen, kawasan, selangor, kuala lumpur',
  legalForm: 'sdn bhd, sdn, bhd, berhad, s b, syarikat, perniagaan, bv, sp z o o, s r o',
  business: 'restoran, kedai, pasaraya, farmasi',
  date: 'tarikh',
};
