import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const es: TermTable<CategoryKey> = {
  groceries: `supermercado, hipermercado, ?mercado, alimentación, panadería, pastelería, carnicería, frutería,
    pescadería, abarrotes`,
  eatingOut: `cafetería, cervecería, taberna, mesón, tapas, asador, heladería, churrería, hamburguesería,
    marisquería`,
  transport: `gasolinera, gasolina, estación de servicio, aparcamiento, estacionamiento, peaje, autopista,
    autobús, taller mecánico, metro de`,
  housing: `alquiler, hipoteca, arriendo, comunidad de propietarios, inmobiliaria, seguro hogar`,
  utilities: `electricidad, recibo luz, recibo agua, recibo gas, telefonía, aguas de`,
  household: `ferretería, muebles, bricolaje, tintorería, lavandería`,
  health: `farmacia, clínica, médico, óptica, gimnasio, fisioterap*, sanitas`,
  personalCare: `peluquería, barbería, perfumería, droguería, estética`,
  shopping: `librería, papelería, zapatería, joyería, juguetería, floristería, ?tienda, ?bazar, ?estanco`,
  entertainment: `cine, teatro, museo, concierto, discoteca, lotería`,
  subscriptions: `?suscripción`,
  travel: `hostal, ?viaje, aerolínea, alquiler de coche*`,
  education: `colegio, universidad, escuela, guardería, matrícula, academia de`,
  fees: `comisión, comisiones, cuota de mantenimiento, multa`,
  income: `nómina, sueldo, salario, dividendo`,
};
