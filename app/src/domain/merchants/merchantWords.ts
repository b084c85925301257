import { CARD_TYPES } from '@tallyroll/common/categorization/paymentWords';
import { createWordSet } from '@tallyroll/common/categorization/wordSet';

/** Legal forms that precede the name. */
export const LEADING_LEGAL_FORMS = createWordSet(
  'тов пп фоп прат пат ооо оао зао пао ао ип tov fop ooo sarl eurl',
);

/** Legal forms that follow the name. */
export const TRAILING_LEGAL_FORMS =
  createWordSet(`ltd limited llc llp inc plc corp pty gmbh mbh ag kg ohg ug ev
  sa sas sasu sarl sl slu sau srl srls snc ltda lda eireli bv nv ab sdn bhd тов ооо`);

/** Words that start the reference after a name. */
export const REFERENCE_WORDS = createWordSet(
  'ref reference sagt parcela mandat mandatsref iban nif cif cnpj cpf',
);

/** Words that a reference leaves at the end of a name: "Lidl tarj. 1234". */
export const DANGLING_WORDS = createWordSet(`${CARD_TYPES} on am vom le du el del em cb nr no fil filiale`);

export const STATE_CODES =
  createWordSet(`ak az ar ca ct dc fl ga ia il ks ky ma md mi mn mo ms mt nc nd ne nh nj
  nm nv ny oh pa ri sc sd tn tx ut va vt wa wi wv wy bc qc`);

export const COUNTRY_CODES =
  createWordSet(`us usa gb gbr uk ie irl de deu aut che fr fra es esp it ita pt prt br
  bra nl nld lu lux ua ukr ru rus pl pol mx mex`);

export const CITY_NAMES = createWordSet(`london manchester birmingham leeds glasgow edinburgh bristol dublin
  chicago seattle boston houston toronto berlin hamburg münchen muenchen köln koeln frankfurt stuttgart wien zürich
  paris lyon marseille toulouse madrid barcelona valencia sevilla lisboa curitiba brasília roma milano torino napoli
  amsterdam luxembourg stockholm kyiv kiev lviv odesa kharkiv dnipro київ львів одеса харків дніпро moscow moskva
  москва`);

/** First words of two-word city names. */
export const CITY_PREFIXES = createWordSet('san santa los las new fort st saint palo mountain');

/** Written in lower case inside a name. A city after one of them belongs to the name: "Café de Paris". */
export const PARTICLES = createWordSet('of for and the de du des del di da do dos e y et und von та и');

/** Short names with a vowel that stay in capitals. */
export const ACRONYMS = createWordSet('atm rewe edf ups usa obi ovs iga ikea атб азс азк жкх');

/** Words that differ between the names of one merchant: "Tesco Stores", "REWE Markt", "Amazon EU". */
export const DESCRIPTOR_WORDS = createWordSet(`the www com net org co eu us usa uk store stores superstore
  supermarket supercenter markt filiale supermarkt supermarché supermercado supermercados supermercato
  supermercati mktp mktplace marketplace магазин супермаркет гіпермаркет гипермаркет`);

/** Words for a kind of business. They neither identify a merchant nor occur in a person's name. */
export const BUSINESS_WORDS =
  createWordSet(`shop factory market mart express city center centre group company services
  service solutions systems supply supplies goods trading international global digital tech apps media studio
  atelier club outlet depot works labs bank insurance cafe caffè coffee bar restaurant restaurante ristorante pizza
  pizzeria hotel bakery pharmacy bäckerei apotheke laden versicherung boulangerie pharmacie magasin farmacia
  panadería tienda padaria loja mercado comercio negozio аптека кафе ресторан пекарня маркет банк сервіс сервис`);

export const GIVEN_NAMES =
  createWordSet(`mum mom dad james john robert michael william david richard joseph thomas
  daniel paul mark peter alex chris sam tom ben max mary jane sarah emma emily lisa laura anna maria julia sophie
  hans klaus stefan andreas lukas jan sabine jean pierre michel nicolas marie camille josé juan carlos luis antonio
  javier miguel carmen ana lucía joão pedro paulo lucas marco luca giuseppe giovanni francesco mario giulia ivan
  olena olga мама тато папа іван иван олена елена ольга анна марія мария наталія наталья ірина ирина оксана
  олександр александр сергій сергей андрій андрей дмитро дмитрий олексій алексей`);
