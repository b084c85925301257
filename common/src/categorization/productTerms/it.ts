import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const it: TermTable<CategoryKey> = {
  groceries: `pane, latte, formaggio, mozzarella, parmigiano, ricotta, burro, uova, prosciutto, salame, manzo,
    tonno, pesce, riso, spaghetti, penne, farina, zucchero, olio, pomodor*, patate, cipoll*, insalata,
    zucchine, mele, arance, frutta, biscott*, cioccolat*, gelato, succo, ?acqua, birra, mortadella, bresaola,
    salsiccia, petto, bovino, suino, tacchino, salmone, stracchino, pecorino, panna, rigatoni, fusilli,
    gnocchi, passata, sugo, pesto, fagioli, piselli, carote, melanzane, peperoni, funghi, banane, limoni,
    pere, ananas, succhi, marmellata, miele, merendin*, grissini, patatine, caffè, aceto balsamico`,
  eatingOut: `coperto, cornetto, panino, tramezzino, spritz, pranzo, antipasto, contorno, primo piatto,
    secondo piatto, aperitivo, margherita, hamburger`,
  personalCare: `dentifricio, spazzolino, collutorio, bagnoschiuma, bagnodoccia, doccia*, sapone, balsamo,
    deodorante, rasoio, rasoi, schiuma barba, crema mani, crema viso, crema corpo, crema solare, profumo,
    rossetto, assorbent*, pannolin*, salviett*, dentifr*, bagnosch*, detergente intimo, detergente viso,
    struccante, lacca, smalto, lamette, dopobarba, cotton fioc, salvaslip`,
  household: `detersivo, deters, ammorbid*, candeggina, sgrassat*, lavastoviglie, lavatrice, anticalcare,
    pavimenti, spugn*, carta igienica, carta igien*, carta cucina, carta forno, asciugatutto, tovagliol*,
    fazzolett*, pellicola, alluminio, spazzatura, lampadin*, candela, padella, lettiera, crocchette cane,
    crocchette gatto, det piatti, det lavatr*, brillantante, smacchiat*, ammoniaca, panno, scopa, rotoloni,
    sacchi rifiuti, sacchetti gelo, insetticida, stuzzicadenti`,
  health: `compresse, cerott*, sciroppo tosse, integratore, farmaco, medicinale, collirio`,
  shopping: `maglia, maglietta, camicia, pantaloni, calze, calzini, scarpe, giacca, giocattol*, giornale,
    rivista, quaderno, cuffie`,
  transport: `benzina, gasolio, senza piombo, gpl, pedaggio, parcheggio`,
  other: `sigarette, francobollo`,
};
