import { getBrandTokens } from './brandTokens';

const createWordSet = (words: string) => new Set(getBrandTokens(words));

/** Legal forms, greetings, store types and payment words, which surround a brand without changing it. */
export const FILLER_WORDS = createWordSet(`
  ltd limited llc inc plc corp co gmbh mbh ag kg ohg eg sa sas sarl sl slu sau srl spa ltda lda sdn bhd
  тов пп фоп ат прат ооо оао зао пао ао ип www com de fr es it uk ua ru br
  welcome to thank thanks you for shopping at the willkommen herzlich bei ihr bienvenue chez bienvenido
  bienvenidos benvenuti bem vindo вітаємо ласкаво просимо добро пожаловать
  store stores supermarket superstore market markt filiale supermarkt supermarché magasin supermercado
  supermercados supermercato supermercati tienda loja магазин супермаркет гипермаркет гіпермаркет маркет
  card payment purchase pos debit compra paiement cb carte kartenzahlung pagamento оплата покупка`);

/** A name beside one of these words is part of an address. */
export const ADDRESS_WORDS = createWordSet(`
  street st road rd avenue ave av lane drive blvd boulevard way square highway str strasse platz weg allee rue
  place chemin calle avda avenida plaza paseo rua praça via viale piazza corso jalan
  вул вулиця просп проспект ул улица пр площа площадь`);

/** Words that receipts and statements print in their own right. They never match as a brand. */
export const RECEIPT_WORDS = createWordSet(`
  total subtotal cash change sale sales tax vat receipt invoice credit visa mastercard maestro date time tel
  phone order table item items price amount balance open online welcome service transfer interest deposit
  merchant merchants customer code points small medium large zero discounts
  summe bar kasse bon preis euro eur usd caisse ticket merci caja factura gracias iva tva cassa totale grazie
  caixa cupom restaurant restaurante cafe coffee pizza bakery pharmacy pharmacie farmacia apotheke hotel shop
  store market markt supermarket supermercado express center centre station
  чек каса касса сума сумма итог итого магазин аптека продукти продукты кафе супермаркет маркет`);

/** Ordinary words, places and personal names that are also brands. They match only as the whole text. */
export const AMBIGUOUS_WORDS = createWordSet(`
  three netto salsa tortilla ritz franz next real plus best first one star sun city town central metro united national royal grand golden green blue
  red orange white black gold silver apple mango fresh good happy smart simply super mega mini max extra family
  home house garden park river ocean north south east west union liberty victoria phoenix global general major
  giant quick fast free game office budget dollar enterprise action jumbo okay norma combi globe prime premier
  classic country corner village island spring summer winter eagle crown local natural nature pure quality
  value select choice discount save daily delta alpha omega planet pilot post mobile energy power coach guess
  element gap pink boss head lucky holiday independent standard capital church ideal modern
  paul john james george david peter thomas martin maria anna eva julia laura oliver jack tom smith jones
  miller müller meyer schmidt fischer weber wagner douglas garcia lopez silva santos rossi
  london paris berlin madrid roma milano boston texas california america europa europe italia france
  casa bella bueno buena dia mas sol nova novo vida bom tempo punto centro plaza forum casino match utile
  but hit nah gut mein mix top новий новый перший первый народний народный центр мир світ дом радуга весна
  победа родина доброго добрый хороший семья квартал економ эконом виктория мария`);
