import { foldText } from '../text';

/** Per month: English, Spanish, Portuguese, German, French and Italian, then inflected Ukrainian and Russian. */
const FULL_NAMES = [
  'january enero janeiro januar jänner janvier gennaio січень січня січні январь января январе',
  'february febrero fevereiro februar feber février febbraio лютий лютого лютому февраль февраля феврале',
  'march marzo março märz maerz mars березень березня березні март марта марте',
  'april abril avril aprile квітень квітня квітні апрель апреля апреле',
  'may mayo maio mai maggio травень травня травні май мая мае',
  'june junio junho juni juin giugno червень червня червні июнь июня июне',
  'july julio julho juli juillet luglio липень липня липні июль июля июле',
  'august agosto août серпень серпня серпні август августа августе',
  'september septiembre setiembre setembro septembre settembre вересень вересня вересні сентябрь сентября сентябре',
  'october octubre outubro oktober octobre ottobre жовтень жовтня жовтні октябрь октября октябре',
  'november noviembre novembro novembre листопад листопада листопаді ноябрь ноября ноябре',
  'december diciembre dezembro dezember décembre dicembre грудень грудня грудні декабрь декабря декабре',
];

const ABBREVIATIONS = [
  'jan ene janv gen січ янв',
  'feb febr fev févr лют фев февр',
  'mar mär mrz бер берез мар',
  'apr abr avr кві квіт апр',
  'mag тра трав',
  'jun giu чер черв июн',
  'jul juil lug лип июл',
  'aug ago aoû сер серп авг',
  'sep sept set sett вер верес сен сент',
  'oct out okt ott жов жовт окт',
  'nov лис лист листоп ноя нояб',
  'dec dic dez гру груд дек',
];

function indexMonthNames(namesByMonth: readonly string[]): ReadonlyMap<string, number> {
  return new Map(
    namesByMonth.flatMap((names, index) => names.split(' ').map((name) => [foldText(name), index + 1])),
  );
}

/** Keys are folded with `foldText`. Values run from 1 to 12. */
export const MONTH_BY_FULL_NAME = indexMonthNames(FULL_NAMES);

/** Kept apart because several are common words ("set", "out", "ago") that mean a month only beside a number. */
export const MONTH_BY_ABBREVIATION = indexMonthNames(ABBREVIATIONS);

/** Returns 1 to 12 for a month's name or abbreviation, in any letter case, with or without a final dot. */
export function findMonthNumber(word: string): number | undefined {
  const name = foldText(word).replace(/\.$/, '');
  return MONTH_BY_FULL_NAME.get(name) ?? MONTH_BY_ABBREVIATION.get(name);
}
