import type * as en from '../en';
import type { Translated } from '../translated';

export const marketplace: Translated<typeof en.marketplace> = {
  lead: 'Compra, vende y alquila',
  search: 'Guitarras, amplis, pedales…',
  corrected: 'Mostrando resultados de «{{text}}»',
  sell: 'Publicar un artículo',
  filters: {
    deal: 'Venta o alquiler',
    condition: 'Estado',
    category: 'Categoría',
    price: 'Precio',
  },
  sort: {
    title: 'Ordenar por',
    newest: 'Más recientes',
    price_asc: 'Más baratos',
    price_desc: 'Más caros',
  },
  oneCurrency: 'Solo se comparan precios en {{currency}}',
  changeCurrency: 'Cambiar',
  empty: 'Aún no hay nada en venta',
  emptyHint: 'Publicar es gratis. Los anuncios se ven cuando se aprueban.',
  noMatch: 'Ningún artículo coincide',
  noMatchHint: 'Prueba con otras palabras o con menos filtros.',
  messageSeller: 'Escribir al vendedor',
  moreFromSeller: 'Más de este vendedor',
  stock: 'En venta y alquiler',
  mine: {
    title: 'Mis anuncios',
    all: 'Todos',
    state: 'Disponibilidad',
    stateHint: 'El cambio se ve al momento, sin otra revisión.',
    copy: 'Publicar uno parecido',
    empty: 'No tienes anuncios',
    none: {
      available: 'Nada disponible',
      reserved: 'Nada reservado',
      sold: 'Aún no has vendido nada',
    },
    showAll: 'Ver todos los anuncios',
  },
};
