import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const pt: TermTable<CategoryKey> = {
  groceries: `pão, leite, queijo, manteiga, margarina, iogurte, ovo, ovos, frango, presunto, linguiça, peixe,
    feijão, macarrão, farinha, açúcar, óleo, azeite, batata, cebola, alface, cenoura, maçã, laranja, biscoito,
    bolacha, bolo, sorvete, suco, sumo, refrigerante, cerveja, vinho, requeijão, mussarela, muçarela,
    mortadela, salsicha, bovin*, suín*, atum, molho, maionese, fermento, farofa, tapioca, milho, alho, limão,
    mamão, abacaxi, melancia, cereais, achoc*, bisc, iog, refrig, cerv, néctar, guaraná`,
  eatingOut: `refeição, prato feito, almoço, coxinha, marmita, lanche`,
  personalCare: `creme dental, cr dental, cr dent, pasta de dente, escova dent*, escova de dente, fio dental,
    enxaguante, xampu, champô, condicionador, sabonete, gel de banho, barbear, hidratante, protetor solar,
    esmalte, batom, absorvente, fralda, cotonete, lenço umedecido, sabon, sab liq*, desodorizante,
    antitransp*, toalha umed*, algodão, tintura, creme pentear, pasta dent*`,
  household: `sabão, amaciante, amaciador, lava roupa, lava louça, água sanitária, alvejante, lixívia,
    desinfetante, desinf, limpador, multiuso, esponja, vassoura, lixo, papel toalha, guardanapo, pilha,
    lâmpada, panela, inseticida, ração, pap hig*, p hig, papel hig*, toalha pap*, toalha de papel, ag sanit*,
    água sanit*, sab po, amac, limp, cloro, lustra móveis, pano de chão, palha de aço, filtro de papel,
    fósforo, carvão`,
  health: `remédio, xarope, curativo, pomada, antialérgico`,
  shopping: `meias, sapato, chinelo, bermuda, brinquedo, livro, caderno, caneta, fone de ouvido, carregador`,
  transport: `etanol, combustível, pedágio, estacionamento`,
  other: `cigarro`,
};
