import type * as en from '../en';
import type { Translated } from '../translated';

export const trade: Translated<typeof en.trade> = {
  deal: {
    sale: 'En venta',
    rent: 'En alquiler',
  },
  category: {
    instrument: 'Instrumento',
    accessory: 'Accesorio',
  },
  condition: {
    new: 'Nuevo',
    used: 'Usado',
  },
  state: {
    available: 'Disponible',
    reserved: 'Reservado',
    sold: 'Vendido',
  },
  seller: {
    shop: 'Tienda',
    luthier: 'Luthier',
    private: 'Particular',
  },
  mode: {
    online: 'En línea',
    in_person: 'Presencial',
    both: 'En línea o presencial',
  },
  per: {
    hour: '/h',
    day: '/día',
    week: '/semana',
    month: '/mes',
  },
  city: 'Ciudad',
  inCity: 'En {{city}}',
  clearFilters: 'Quitar filtros',
  chat: 'Chat',
  unrated: 'Aún sin valoraciones',
};
