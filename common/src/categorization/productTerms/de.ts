import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const de: TermTable<CategoryKey> = {
  groceries: `*brot, *brötchen, semmel, brezel, *milch, *käse, gouda, *joghurt, quark, *sahne, schmand, eier,
    *wurst, *schinken, salami, *fleisch, hähnchen*, lachs, *nudeln, reis, mehl, *zucker, müsli, haferflocken,
    *kartoffeln, *tomaten, gurke*, zwiebel*, paprika, möhren, *salat, apfel, äpfel, banane*, *beeren, trauben,
    obst, gemüse, schoko*, *schokolade, keks*, *kuchen, *saft, ?*wasser, mineralwasser, kaffee*, *tee, *bier,
    pils, *wein, sekt, pfand, leergut`,
  eatingOut: `currywurst, pommes frites, döner, mittagessen, frühstück`,
  personalCare: `zahnpasta, zahncreme, zahnbürste*, zahnseide, mundspül*, *shampoo, spülung, dusch*, *dusche,
    *seife, deospray, deoroller, rasier*, handcreme, gesichts*, hautcreme, sonnencreme, sonnenmilch, bodymilk,
    *lotion, lippenstift, lippenpflege, nagellack, parfüm, haarspray, haargel, haarfarbe, haarschnitt,
    wattest*, wattepad*, binden, slipeinl*, windel*, feuchttücher`,
  household: `*waschmittel, waschm*, vollwaschm*, waschpulver, weichspül*, *spülmittel, spülm*, geschirr*,
    klarspüler, *reiniger, putz*, entkalker, schwamm*, müllb*, müllsack, müllsäcke, toilettenp*, toipa,
    klopapier, küchenroll*, küchentücher, haushaltstücher, taschentü*, serviette*, alufolie, frischhalte*,
    backpapier, gefrierbeutel, batterie*, glühbirne, leuchtmittel, *kerze, *kerzen, teelicht*, handtuch,
    bettwäsche, schraube*, blumenerde, *futter, katzenstreu, wc`,
  health: `*tabletten, schmerz*, husten*, hustensaft, nasenspray, augentropfen, *pflaster, *salbe, magnesium,
    kondom*, zuzahlung`,
  shopping: `*socken, *hose, *jacke, hemd, pullover, kleid, *schuhe, spielzeug, buch, zeitschrift, *zeitung,
    kugelschreiber, kopfhörer, ladekabel, geschenkkarte, blumenstrauß`,
  transport: `benzin, super e10, super e5, super plus, superbenzin, motoröl, autowäsche, fahrkarte,
    parkgebühr`,
  other: `zigarette*, tabak, briefmarke*, spende`,
};
