import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const es: TermTable<CategoryKey> = {
  groceries: `?pan, leche, queso, mantequilla, yogur, huevo, pollo, ternera, cerdo, jamón, chorizo, carne,
    atún, merluza, arroz, harina, azúcar, aceite, patata, cebolla, lechuga, zanahoria, manzana, plátano,
    naranja, fresa, fruta, verdura, galleta, helado, zumo, jugo, ?agua, refresco, cerveza, vino, pavo,
    pechuga, lomo, salchicha, salmón, gamba, pescado, lenteja, garbanzo, fideo, macarrones, salsa, mayonesa,
    mermelada, miel, nata, ajo, pimiento, espinaca, aguacate, limón, pera, uva, aceituna, ensalada, empanada,
    croqueta, batido, cacao, gaseosa`,
  eatingOut: `menú del día, bocadillo, ración, café con leche, cortado, hamburguesa`,
  personalCare: `dentífrico, pasta dental, pasta de dientes, pasta dientes, crema dental, cepillo dental,
    cepillo de dientes, enjuague, colutorio, champú, acondicionador, gel de baño, gel baño, ducha, jabón,
    desodorante, desod, afeitar, maquinilla, crema manos, crema facial, crema corporal, protector solar,
    maquillaje, compresa, salvaslip, pañal, pañales, toallita, bastoncillo, colonia, tinte, pintalabios,
    agua micelar, hilo dental, gel íntimo, espuma afeitar, algodón desmaq*`,
  household: `detergente, deterg, suavizante, lavavajillas, lejía, limpiador, limpia*, friegasuelos, fregona,
    estropajo, bayeta, ambientador, basura, papel higiénico, papel hig*, papel cocina, papel de cocina,
    rollo cocina, servilleta, pañuelo, papel aluminio, pila, bombilla, vela, sartén, toalla, pienso,
    arena gato, comida gato, comida perro, quitagrasas, quitamanchas, amoniaco, abrillantador, antical,
    escoba, guantes látex, film transparente, papel horno, insecticida, pastillas lavav*`,
  health: `comprimido, jarabe, tirita, vitaminas, analgésico, preservativo, medicamento`,
  shopping: `camiseta, camisa, calcetín, calcetines, zapato, zapatilla, chaqueta, vestido, juguete, libro,
    revista, periódico, cuaderno, bolígrafo, auriculares, cargador`,
  transport: `gasolina, gasóleo, sin plomo, peaje, aparcamiento`,
  other: `tabaco, cigarrillo`,
};
