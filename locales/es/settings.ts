import type * as en from '../en';
import type { Translated } from '../translated';

export const settings: Translated<typeof en.settings> = {
  title: 'Ajustes',
  appearance: 'Aspecto',
  theme: 'Tema',
  themes: {
    system: 'Según el sistema',
    black: 'Negro',
    charcoal: 'Carbón',
    light: 'Claro',
  },
  language: 'Idioma',
  haptics: 'Vibración',
  hapticsDetail: 'Un toque suave al pulsar',
  about: 'Ayuda y letra pequeña',
  terms: 'Condiciones',
  privacy: 'Aviso de privacidad',
  credits: 'Créditos',
  updatedOn: 'Último cambio: {{date}}',
  session: 'Sesiones',
  signOut: 'Cerrar sesión',
};
