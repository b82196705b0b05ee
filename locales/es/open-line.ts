import type * as en from '../en';
import type { Translated } from '../translated';

export const openLine: Translated<typeof en.openLine> = {
  open: 'Abierto',
  closed: 'Cerrado',
  always_open: 'Abierto 24 horas',
  by_appointment: 'Con cita previa',
  until: 'cierra {{moment}}',
  opens: 'abre {{moment}}',
};
