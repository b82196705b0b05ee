import type * as en from '../en';
import type { Translated } from '../translated';

export const signIn: Translated<typeof en.signIn> = {
  mode: 'Cuenta nueva o existente',
  signUp: {
    tab: 'Registrarse',
    title: 'Sube a la tarima',
    lead: 'Una cuenta para tu grupo, tu sala y todo lo demás que hagas.',
    submit: 'Crear cuenta',
  },
  signIn: {
    tab: 'Entrar',
    title: 'Hola de nuevo',
    lead: 'Sigue donde lo dejaste.',
    submit: 'Entrar',
  },
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Contraseña nueva',
  passwordHint: 'Al menos {{min}} caracteres',
  forgot: '¿Has olvidado la contraseña?',
  code: 'Código',
  resendCode: 'Enviar otro código',
  codeResent: 'Te hemos enviado otro código',
  reset: {
    title: 'Cambia tu contraseña',
    lead: 'Te enviaremos un código para que elijas una nueva.',
    send: 'Enviar código',
    sentTitle: 'Mira tu correo',
    sentLead: 'Si {{email}} tiene cuenta, le llegará un código. Vale durante {{minutes}} minutos.',
    submit: 'Guardar y entrar',
  },
};
