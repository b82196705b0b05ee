import type { Term } from '../../vocabulary';

/** How a form and a profile group their fields, in the order shown. */
export const SECTIONS = [
  { key: 'rooms', label: ['Rooms', 'Salas'], icon: 'door' },
  { key: 'space', label: ['The space', 'El espacio'], icon: 'floor-plan' },
  { key: 'music', label: ['Music', 'Música'], icon: 'music' },
  { key: 'services', label: ['Services', 'Servicios'], icon: 'toolbox-outline' },
  { key: 'teaching', label: ['Lessons', 'Clases'], icon: 'school-outline' },
  { key: 'equipment', label: ['Equipment', 'Equipo'], icon: 'speaker' },
  { key: 'booking', label: ['Prices and booking', 'Precios y contratación'], icon: 'cash' },
  { key: 'hours', label: ['Opening hours', 'Horario'], icon: 'clock-outline' },
  { key: 'access', label: ['Access', 'Acceso'], icon: 'key-outline' },
  { key: 'contact', label: ['Contact and links', 'Contacto y enlaces'], icon: 'link-variant' },
] as const satisfies readonly { key: string; label: Term; icon: string }[];

export type Section = (typeof SECTIONS)[number];
export type SectionKey = Section['key'];
