import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const pt: TermTable<CategoryKey> = {
  groceries: `mercearia, mercadinho, minimercado, padaria, panificadora, açougue, hortifruti, sacolão,
    atacadista, empório`,
  eatingOut: `lanchonete, lanches, churrascaria, pastelaria, hamburgueria, sorveteria, boteco, confeitaria,
    cantina`,
  transport: `^posto, auto posto, combustív*, estacionamento, pedágio, ônibus, bilhete único,
    oficina mecânica, ipva`,
  housing: `aluguel, condomínio, imobiliária, iptu`,
  utilities: `conta de luz, conta de água, ?energia, saneamento, recarga celular, recarga de celular`,
  household: `móveis, ferragens, material de construção, lavanderia`,
  health: `drogaria, odonto*, laboratório, ótica, plano de saúde, academia`,
  personalCare: `salão, barbearia, cabeleireir*, perfumaria, cosmético`,
  shopping: `?loja, livraria, papelaria, calçados, roupas, eletrônicos, floricultura`,
  entertainment: `ingresso, museu, lotérica`,
  subscriptions: `?assinatura`,
  travel: `pousada, viagem, viagens, linhas aéreas, passagem aérea, aluguel de carro`,
  education: `escola, faculdade, universidade, mensalidade escolar, curso`,
  fees: `tarifa, anuidade, iof, juros, encargos`,
  income: `rendimento, proventos, pró-labore, aposentadoria`,
};
