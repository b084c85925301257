import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const brands: TermTable<CategoryKey> = {
  groceries: `coca cola, pepsi, fanta, sprite, red bull, nescafé, nespresso, lavazza, jacobs, lipton, nestlé,
    danone, activia, milka, lindt, kinder bueno, ferrero, nutella, haribo, oreo, snickers, twix, kitkat,
    pringles, lays, doritos, barilla, heinz, knorr, maggi, kellogg*, heineken, evian, roshen, рошен,
    моршинськ*`,
  personalCare: `colgate, sensodyne, oral b, elmex, aquafresh, blend a med, parodontax, listerine, nivea,
    ?dove, rexona, gillette, wilkinson, pantene, head & shoulders, garnier, l'oréal, loreal, elvive, elseve,
    schauma, syoss, tresemmé, maybelline, neutrogena, cerave, balea, labello, old spice, sanex, tampax, kotex,
    libresse, carefree, ?always, pampers, huggies, колгейт, нивея, нівея, памперс*, рексона, чистая линия,
    чорна перлина, splat, сплат, le petit marseillais, signal dent*, sorriso`,
  household: `ariel, persil, lenor, perwoll, downy, ^tide, ^omo, ?fairy, pril, domestos, cillit, cif, ajax,
    clorox, lysol, harpic, febreze, air wick, swiffer, vileda, calgon, somat, ?vanish, mr proper, mr muscle,
    frosch, denkmit, ypê, andrex, charmin, zewa, scottex, kleenex, ziploc, duracell, energizer, varta,
    whiskas, purina, pedigree, sheba, friskies, kitekat, royal canin, фрекен бок, персил, ариэль, доместос,
    вискас, віскас, bombril, comfort conc*, ace gentile, chanteclair, dash liq*, soupline, sagrotan, dettol,
    brillo`,
  health: `aspirin*, ibuprofen*, paracetamol*, acetaminophen, tylenol, advil, nurofen, voltaren, doliprane,
    dafalgan, efferalgan, tachipirina, dipirona, dorflex, strepsils, gaviscon, imodium, claritin, cetirizin*,
    omeprazol*, bepanthen, hansaplast, band aid, durex, нурофен, ношпа, но шпа, цитрамон`,
  shopping: `lego, playmobil, barbie, hot wheels, iphone, ipad, airpods, sandisk`,
  other: `marlboro, winston, chesterfield, lucky strike, heets, terea`,
};
