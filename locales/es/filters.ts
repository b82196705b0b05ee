import type * as en from '../en';
import type { Translated } from '../translated';

export const filters: Translated<typeof en.filters> = {
  title: 'Filtros',
  clearAll: 'Quitar todos',
  show: 'Ver resultados',
  least: '{{label}}, desde',
  most: '{{label}}, hasta',
  any: 'Sin límite',
  upTo: 'Hasta {{to}}',
  backwards: 'Es menor que el mínimo',
};
