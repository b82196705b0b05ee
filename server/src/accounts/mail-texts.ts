import { MAILED_CODE, type Language } from '@tarima/contract';

const en = {
  confirm: {
    subject: 'Confirm your e-mail address',
    body: 'Enter this code in Tarima, under Settings, to confirm that this address is yours.',
  },
  reset: {
    subject: 'Choose a new password',
    body: 'Enter this code in Tarima to choose a new password. Your other devices will be signed out.',
  },
  link: {
    subject: 'Link a new way to sign in',
    body: 'Enter this code in Tarima to link the social account that you have just signed in with.',
  },
  codeNote: `The code works once, for ${MAILED_CODE.minutes} minutes. Give it to nobody. If you did not ask for it, you can ignore this message.`,
  password_changed: {
    subject: 'Your password was changed',
    body: 'Your Tarima account has a new password, and your other devices were signed out.',
  },
  email_change: {
    subject: 'Your e-mail address is about to change',
    body: 'Someone signed in to your Tarima account asked to move it to another address. It moves as soon as that address is confirmed.',
  },
  provider_linked: {
    subject: 'There is a new way to sign in to your account',
    body: 'A social account was linked to your Tarima account. You can see it, and unlink it, in Settings.',
  },
  ifNotYou: (support: string): string =>
    `If it was not you, reset your password from the sign-in screen now, or write to ${support}.`,
};

const es: typeof en = {
  confirm: {
    subject: 'Confirma tu dirección de correo',
    body: 'Escribe este código en los Ajustes de Tarima para confirmar que esta dirección es tuya.',
  },
  reset: {
    subject: 'Elige una contraseña nueva',
    body: 'Escribe este código en Tarima para elegir una contraseña nueva. Se cerrará la sesión en tus otros dispositivos.',
  },
  link: {
    subject: 'Vincula otra forma de entrar',
    body: 'Escribe este código en Tarima para vincular la cuenta social con la que acabas de entrar.',
  },
  codeNote: `El código sirve una sola vez, durante ${MAILED_CODE.minutes} minutos. No se lo des a nadie. Si no lo has pedido, puedes ignorar este mensaje.`,
  password_changed: {
    subject: 'Tu contraseña ha cambiado',
    body: 'Tu cuenta de Tarima tiene una contraseña nueva y se ha cerrado la sesión en tus otros dispositivos.',
  },
  email_change: {
    subject: 'Tu dirección de correo va a cambiar',
    body: 'Alguien ha pedido desde tu cuenta de Tarima pasarla a otra dirección. El cambio se hará en cuanto se confirme esa dirección.',
  },
  provider_linked: {
    subject: 'Hay una nueva forma de entrar en tu cuenta',
    body: 'Se ha vinculado una cuenta social a tu cuenta de Tarima. Puedes verla, y desvincularla, en Ajustes.',
  },
  ifNotYou: (support) =>
    `Si no has sido tú, restablece ahora tu contraseña desde la pantalla de acceso o escribe a ${support}.`,
};

export const mailTexts: Record<Language, typeof en> = { en, es };
