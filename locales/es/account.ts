import type * as en from '../en';
import type { Translated } from '../translated';

export const account: Translated<typeof en.account> = {
  title: 'Formas de entrar',
  email: {
    none: 'Añade uno para poder entrar siempre',
    unconfirmed: 'Sin confirmar',
    confirm: 'Confirmar',
    reminder: 'Confirma {{email}} con el código que te hemos enviado.',
    confirmTitle: 'Confirma tu correo',
    confirmLead:
      'Escribe el código que hemos enviado a {{email}}. Vale durante {{minutes}} minutos.',
    confirmed: 'Tu correo está confirmado',
    keepPresent: 'Cancelar el cambio',
    useAnother: 'Usar otra dirección',
    changeTitle: 'Tu correo',
    changeLead:
      'Enviaremos un código a la nueva dirección. Pasará a ser la tuya cuando la confirmes.',
    new: 'Correo nuevo',
  },
  password: {
    change: 'Cámbiala',
    none: 'Crea una para entrar con tu correo',
    title: 'Tu contraseña',
    lead: 'Al guardar una nueva se cierra la sesión en tus otros dispositivos.',
    current: 'Contraseña actual',
    saved: 'Contraseña guardada',
  },
  everywhere: {
    title: 'Cerrar todas las sesiones',
    message: 'Se cierra la sesión en todos tus dispositivos, también en este.',
  },
  data: {
    title: 'Tus datos',
    download: 'Descargar tus datos',
    downloadDetail: 'Perfiles, publicaciones, mensajes y más, en un archivo',
  },
  deletion: {
    title: 'Eliminar la cuenta',
    lead: 'Es inmediato y no se puede deshacer.',
    content: 'Se eliminan tus perfiles, publicaciones y archivos',
    reactions: 'También tus comentarios, me gusta, seguidos y valoraciones',
    messages: 'Los mensajes que enviaste se quedan, sin tu nombre',
    submit: 'Eliminar mi cuenta',
    sure: '¿Eliminar tu cuenta para siempre?',
    done: 'Tu cuenta se ha eliminado',
  },
};
