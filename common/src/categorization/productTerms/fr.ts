import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const fr: TermTable<CategoryKey> = {
  groceries: `?pain, baguette, croissant, brioche, lait, fromage, emmental, camembert, beurre, yaourt,
    crème fraîche, oeuf, œuf, poulet, boeuf, porc, jambon, saucisse, saucisson, lardon, saumon, thon, riz,
    pâtes, farine, sucre, huile, tomate, pomme, carotte, salade, courgette, fraise, légume, chocolat, gâteau,
    confiture, compote, jus, ?eau, café, bière, vin, dinde, veau, rôti, poisson, crevette, chèvre, comté,
    gruyère, crème dessert, céréales, miel, levure, moutarde, vinaigre, ail, oignon, haricot, poireau,
    champignon, laitue, citron, poire, raisin, noix, gaufre, glace, thé vert, sirop, cidre, choc`,
  eatingOut: `plat du jour, formule midi, frites, croque monsieur`,
  personalCare: `dentifrice, dentif, brosse à dents, brosse dent*, bain de bouche, shampooing, shampoing,
    shamp, douche, savon, rasoir, à raser, crème main*, crème visage, crème solaire, lait corps, démaquill*,
    maquillage, vernis, eau de toilette, eau de parfum, coton tige, couches, lingette bébé, serviette hygién*,
    protège slip, déodorant, après shamp*, gel dche, eau micellaire, rouge à lèvres, coloration, laque,
    disques coton, lingette`,
  household: `lessive, adoucissant, assouplissant, vaisselle, vaiss, nettoyant, détartrant, désodorisant,
    javel, éponge, sac poubelle, sacs poub*, papier toilette, papier wc, papier hygién*, essuie tout,
    mouchoir, papier alu*, papier cuisson, film étirable, piles, ampoule, bougie, poêle, casserole, litière,
    croquettes chat, croquettes chien, terreau, less liq*, lave vaisselle, liq vaiss*, nettoy*, détachant,
    dégraissant, serpillière, sopalin, pap toil*, pap hyg*, sac congél*, allumette, filtre café,
    charbon de bois`,
  health: `comprimé, gélule, pansement, vitamine, collyre, sérum physio*, préservatif, ordonnance`,
  shopping: `chaussette, chaussure, pantalon, chemise, veste, jouet, livre, journal, cahier, stylo, écouteur,
    carte cadeau`,
  transport: `gazole, gasoil, sans plomb, sp95, sp98, carburant, lave glace, péage`,
  other: `tabac, timbre`,
};
