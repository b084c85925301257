import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const fr: TermTable<CategoryKey> = {
  groceries: `supermarché, hypermarché, supérette, épicerie, boulangerie, pâtisserie, boucherie, fromagerie,
    poissonnerie, primeur, alimentation, caviste, ?marché`,
  eatingOut: `brasserie, crêperie, traiteur, resto, restauration, cantine, salon de thé`,
  transport: `station service, carburant, péage, autoroute, stationnement, ?garage, contrôle technique`,
  housing: `loyer, syndic, copropriété, prêt immobilier, taxe foncière, assurance habitation`,
  utilities: `électricité, ?gaz, ?eaux, forfait mobile`,
  household: `quincaillerie, jardinerie, meuble, pressing, laverie, vétérinaire`,
  health: `pharmacie, médecin, docteur, dentaire, hôpital, clinique, opticien, optique, mutuelle, kiné,
    kinésithérap*, laboratoire, salle de sport`,
  personalCare: `coiffure, coiffeur, parfumerie, institut de beauté, parapharmacie`,
  shopping: `librairie, vêtement, chaussure, bijouterie, fleuriste, papeterie, ?magasin, ?tabac`,
  entertainment: `musée, spectacle, billetterie, piscine`,
  travel: `?voyage, location de voiture, gîte`,
  education: `école, université, lycée, scolarité, crèche, frais de scolarité`,
  fees: `frais, cotisation, agios, amende, intérêts débiteurs`,
  income: `salaire, allocations familiales, intérêts créditeurs, pôle emploi, france travail`,
};
