import type * as en from '../en';
import type { Translated } from '../translated';

export const openLine: Translated<typeof en.openLine> = {
  open: 'Abierto',
  closed: 'Cerrado',
  always_open: 'Abierto 24 horas',
  by_appointment: 'Con cita previa',
  closes: { soon: 'hasta {{time}}', later: 'hasta el {{day}} a {{time}}' },
  opens: { soon: 'abre a {{time}}', later: 'abre el {{day}} a {{time}}' },
  time_one: 'la\u00a0{{time}}',
  time_other: 'las\u00a0{{time}}',
};
