import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const de: TermTable<CategoryKey> = {
  groceries: `*supermarkt, verbrauchermarkt, lebensmittel*, *bäckerei, *bäcker, backstube, backhaus,
    *metzgerei, fleischerei, getränke*, biomarkt, bioladen, hofladen, wochenmarkt, feinkost, ?markt, ?kiosk`,
  eatingOut: `*restaurant, gaststätte, gasthaus, gasthof, wirtshaus, brauhaus, biergarten, *imbiss, döner*,
    kantine, mensa, kneipe, eiscafé, eisdiele, kaffee*, konditorei, *gastronomie`,
  transport: `*tankstelle, parkhaus, parkgebühr*, parkschein, tiefgarage, verkehrsbetrieb*, verkehrsverbund,
    fahrkarte*, deutschlandticket, autohaus, autowerkstatt, kfz, waschstraße, maut`,
  housing: `*miete, mietzahlung, hausgeld, nebenkosten, hausverwaltung, wohnungsbau*, wohnungsgenossenschaft,
    baufinanzierung, grundsteuer`,
  utilities: `stadtwerk*, strom, ökostrom, stromabschlag, erdgas, wasserwerk*, fernwärme, rundfunk*,
    mobilfunk, festnetz, ?energie`,
  household: `*baumarkt, möbel*, gartencenter, *reinigung, wäscherei, tierarzt*, haushaltswaren`,
  health: `*apotheke, *arzt, arztpraxis, zahnarzt*, ?praxis, *klinik, klinikum, krankenhaus, krankenkasse,
    krankenversicherung, optik*, sanitätshaus, fitnessstudio`,
  personalCare: `drogerie*, friseur*, frisör*, parfümerie, kosmetik*, nagelstudio`,
  shopping: `kaufhaus, buchhandlung, modehaus, schuhhaus, schuhe, bekleidung, spielwaren, juwelier, blumen*`,
  entertainment: `kino, *theater, *museum, konzert*, schwimmbad, freibad, therme, freizeitpark, tierpark,
    lotto`,
  subscriptions: `?abo, ?abonnement, ?mitgliedsbeitrag`,
  travel: `*hotel, reisebüro, ?reisen, ferienwohnung, jugendherberge, autovermietung, mietwagen`,
  education: `*schule, universität, studiengebühr*, semesterbeitrag, kita, nachhilfe`,
  fees: `*gebühr, *gebühren, *entgelt, kontoführung*, sollzinsen, dispozinsen, bußgeld`,
  income: `gehalt*, lohn, lohnzahlung, arbeitsentgelt, bezüge, rente, kindergeld, elterngeld, habenzinsen,
    dividende, steuererstattung`,
};
