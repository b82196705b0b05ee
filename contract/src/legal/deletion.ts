import type { LegalText } from './document';

export const deletion: LegalText = {
  en: (support) => ({
    title: 'Delete your account',
    summary:
      'You can delete your Tarima account yourself, in the phone app or in a browser. It takes effect at once and cannot be undone.',
    sections: [
      {
        heading: 'How',
        paragraphs: [
          'Sign in, open You, then Settings, and choose Delete account. Confirm, with your password if the account has one. A suspended account can be deleted too.',
          'If you want a copy of your data, download it from Settings first.',
        ],
      },
      {
        heading: 'If you cannot sign in',
        paragraphs: [
          `Reset your password from the sign-in screen, or write to ${support} from the address of your account.`,
        ],
      },
      {
        heading: 'What is deleted',
        items: [
          'Your e-mail address, password, linked sign-in methods and sessions.',
          'Your profiles and posts, and every picture, video and audio file that you uploaded, those in chats included.',
          'Your comments, likes, follows, ratings, notifications and support requests.',
        ],
      },
      {
        heading: 'What stays',
        items: [
          'The text of the messages that you sent, for their recipients and without your name.',
          'What other members wrote in their own posts and messages.',
          "The record of administrators' decisions, without your name.",
          'Backups, until they are replaced.',
        ],
      },
    ],
  }),

  es: (support) => ({
    title: 'Eliminar tu cuenta',
    summary:
      'Puedes eliminar tu cuenta de Tarima desde la app del móvil o desde un navegador. Es inmediato y no se puede deshacer.',
    sections: [
      {
        heading: 'Cómo',
        paragraphs: [
          'Inicia sesión, abre Tú, luego Ajustes, y elige Eliminar cuenta. Confirma, con tu contraseña si la cuenta tiene una. Una cuenta suspendida también se puede eliminar.',
          'Si quieres una copia de tus datos, descárgala antes desde Ajustes.',
        ],
      },
      {
        heading: 'Si no puedes entrar',
        paragraphs: [
          `Restablece tu contraseña desde la pantalla de inicio de sesión, o escribe a ${support} desde el correo de tu cuenta.`,
        ],
      },
      {
        heading: 'Qué se elimina',
        items: [
          'Tu correo, tu contraseña, los métodos de acceso vinculados y las sesiones.',
          'Tus perfiles y publicaciones, y todas las fotos, vídeos y audios que subiste, también los de los chats.',
          'Tus comentarios, me gusta, perfiles seguidos, valoraciones, notificaciones y consultas a soporte.',
        ],
      },
      {
        heading: 'Qué se conserva',
        items: [
          'El texto de los mensajes que enviaste, para sus destinatarios y sin tu nombre.',
          'Lo que otros miembros escribieron en sus propias publicaciones y mensajes.',
          'El registro de las decisiones de los administradores, sin tu nombre.',
          'Las copias de seguridad, hasta que se sustituyen.',
        ],
      },
    ],
  }),
};
