import type * as en from '../en';
import type { Translated } from '../translated';

export const social: Translated<typeof en.social> = {
  continueWith: 'Continuar con {{provider}}',
  loadFailed: 'No se han cargado las demás formas de entrar.',
  instagramNote: 'Instagram solo admite cuentas de empresa y de creador.',
  noEmail: {
    title: 'Sin correo electrónico',
    message:
      '{{provider}} no nos ha dado ningún correo. Si ya tienes cuenta en Tarima, entra en ella y vincula {{provider}} en Ajustes. Si no, sigue adelante y añade un correo cuando quieras.',
  },
  match: {
    title: '¿Vincular a tu cuenta?',
    byPassword:
      '{{email}} ya tiene cuenta en Tarima. Escribe su contraseña para vincularla con {{provider}}.',
    needsCode:
      '{{email}} ya tiene cuenta en Tarima. Para vincularla con {{provider}}, te enviaremos un código.',
    byCode: 'Escribe el código que hemos enviado a {{email}}.',
    useCode: 'Prefiero recibir un código',
  },
  link: 'Vincular',
  unlink: 'Desvincular',
  linked: 'Vinculado',
  notLinked: 'Sin vincular',
  nowLinked: 'Ya puedes entrar con {{provider}}',
  unlinkTitle: '¿Desvincular {{provider}}?',
  unlinkMessage: 'Ya no podrás usarlo para entrar.',
};
