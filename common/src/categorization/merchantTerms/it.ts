import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const it: TermTable<CategoryKey> = {
  groceries: `supermercat*, ipermercat*, alimentari, panetteria, panificio, macelleria, salumeria, ortofrutta,
    pescheria, enoteca`,
  eatingOut: `ristorant*, trattoria, osteria, pizzeria, caffè, caffetteria, gelateria, pasticceria,
    rosticceria, paninoteca, birreria`,
  transport: `carburant*, benzina, distributore, stazione di servizio, parcheggio, pedaggio, autofficina,
    bollo auto, trasporti`,
  housing: `affitto, mutuo, canone locazione, spese condominiali`,
  utilities: `bolletta, utenze, energia elettrica, acquedotto, ricarica telefonica`,
  household: `ferramenta, arredament*, casalinghi`,
  health: `parafarmacia, ospedale, studio medico, ottica, palestra, poliambulatorio`,
  personalCare: `parrucchier*, barbiere, profumeria, estetista, centro estetico`,
  shopping: `abbigliamento, calzature, cartoleria, gioielleria, edicola, ?tabacch*, ?negozio`,
  entertainment: `concerto, biglietteria`,
  subscriptions: `?abbonamento`,
  travel: `albergo, agriturismo, ?viaggi, autonoleggio`,
  education: `scuola, università, asilo, tasse universitarie`,
  fees: `commissione, commissioni, imposta di bollo, imposta bollo, canone mensile, canone conto,
    spese di tenuta`,
  income: `stipendio, emolumenti, accredito pensione`,
};
