import type { Language } from '@tarima/contract';
import type { Notice } from '../pages/notice';

export const EXPIRED_NOTICE: Record<Language, Notice> = {
  en: { title: 'This sign-in has expired', text: 'Go back to Tarima and start it again.' },
  es: { title: 'Este inicio de sesión ha caducado', text: 'Vuelve a Tarima y empieza de nuevo.' },
};

const NAMES = { facebook: 'Facebook', instagram: 'Instagram' };

export function deletionNotice(
  language: Language,
  provider: keyof typeof NAMES,
  code: string,
): Notice {
  const name = NAMES[provider];
  const notices: Record<Language, Notice> = {
    en: {
      title: `Your ${name} data is deleted`,
      text: `Tarima no longer holds your ${name} id. Your Tarima account, with any e-mail address on it, stays until you delete it in Settings. Confirmation code: ${code}`,
    },
    es: {
      title: `Tus datos de ${name} se han eliminado`,
      text: `Tarima ya no guarda tu identificador de ${name}. Tu cuenta de Tarima, con el correo que tenga, sigue existiendo hasta que la elimines en Ajustes. Código de confirmación: ${code}`,
    },
  };
  return notices[language];
}
