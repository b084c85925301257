import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const it: TermTable<CategoryKey> = {
  groceries: `pane, latte, formaggio, mozzarella, parmigiano, ricotta, burro, uova, prosciutto, salame, manzo,
    tonno, pesce, riso, spaghetti, penne, farina, zucchero, olio, pomodor*, patate, cipoll*, insalata,
    zucchine, mele, arance, frutta, biscott*, cioccolat*, gelato, succo, ?acqua, birra`,
  eatingOut: `coperto, cornetto, panino, tramezzino, spritz, pranzo`,
  personalCare: `dentifricio, spazzolino, collutorio, bagnoschiuma, bagnodoccia, doccia*, sapone, balsamo,
    deodorante, rasoio, rasoi, schiuma barba, crema mani, crema viso, crema corpo, crema solare, profumo,
    rossetto, assorbent*, pannolin*, salviett*`,
  household: `detersivo, deters, ammorbid*, candeggina, sgrassat*, lavastoviglie, lavatrice, anticalcare,
    pavimenti, spugn*, carta igienica, carta igien*, carta cucina, carta forno, asciugatutto, tovagliol*,
    fazzolett*, pellicola, alluminio, spazzatura, lampadin*, candela, padella, lettiera, crocchette cane,
    crocchette gatto`,
  health: `compresse, cerott*, sciroppo tosse, integratore, farmaco, medicinale, collirio`,
  shopping: `maglia, maglietta, camicia, pantaloni, calze, calzini, scarpe, giacca, giocattol*, giornale,
    rivista, quaderno, cuffie`,
  transport: `benzina, gasolio, senza piombo, gpl, pedaggio, parcheggio`,
  other: `sigarette, francobollo`,
};
