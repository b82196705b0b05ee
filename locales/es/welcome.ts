import type * as en from '../en';
import type { Translated } from '../translated';

export const welcome: Translated<typeof en.welcome> = {
  headline: 'Encuentra tu\nescenario.',
  pitch: 'Músicos, salas, locales y equipo, todo en un sitio y gratis.',
  email: 'Continuar con correo',
  help: '¿No puedes entrar? Escribe a {{address}}',
  consent:
    'Al continuar confirmas que tienes 16 años o más y aceptas las <terms>Condiciones</terms> y el <privacy>Aviso de privacidad</privacy>.',
};
