import type { LegalText } from './document';

export const privacy: LegalText = {
  en: (support) => ({
    title: 'Privacy notice',
    summary:
      'We keep what Tarima needs in order to work. We do not sell your data, and use no advertising trackers or cookies.',
    sections: [
      {
        heading: 'What we keep',
        items: [
          'Your account: e-mail address, language, a hash of your password, your open sessions and when you accepted the terms.',
          'If you sign in with Facebook, Twitter or Instagram: the identifier that they give us, and your e-mail address if they share it. We keep no access to those accounts.',
          'What you add: profiles, posts, files, comments, likes, saved items, follows, ratings, messages, blocks, reports and support requests.',
          'Your notifications and their settings, and what administrators decide about your posts or account.',
          'Against abuse: short-lived counts of requests, under a hash of your account, e-mail or network address, and a log of requests that holds no searches or positions.',
        ],
      },
      {
        heading: 'Why',
        paragraphs: [
          'We use it to give you the service that you signed up for and, as our legitimate interest, to keep it safe and mend its faults. We mail you only about your account and, unless you turn that off, about unread messages.',
        ],
      },
      {
        heading: 'Who sees what',
        items: [
          'Members see your profiles, approved posts, comments, likes, follows and ratings. They never see the e-mail address of your account.',
          'Anyone with the link can see an approved post, and the name, picture, type and town of a profile. Only venues, studios, rehearsal spaces, shops, luthiers and training centres also show their cover, description, address and rating there, and are open to search engines.',
          'A chat is seen by its two members. If one reports a message, administrators see that message alone. Chats are not end-to-end encrypted.',
          'Administrators see posts under review, reports, support requests and the e-mail address of an account.',
        ],
      },
      {
        heading: 'Your location',
        paragraphs: [
          'If you allow it, your position is used to sort a search by distance. It is not stored.',
          'The six kinds of place named above show their address and their pin. For any other profile the position is rounded to about a kilometre before it is stored, and the address stays private unless you choose to show it.',
          'We remove the location and other metadata from every photo, video and audio file that you upload.',
        ],
      },
      {
        heading: 'Who else is involved',
        items: [
          'The companies that host our servers and files and deliver our mail, on our behalf.',
          'Google (Firebase Crashlytics), which may receive a technical report, with the device model and an installation identifier, when the phone app fails.',
          'Apple, Google or the provider of map tiles, which learns your network address and the area shown when you open a map.',
          'The authorities, where the law obliges us.',
        ],
      },
      {
        heading: 'On your device',
        paragraphs: [
          'The app stores your session, preferences and drafts, and a copy of what you last saw so that it works offline. Signing out removes the session and that copy. Your drafts stay for when you come back.',
        ],
      },
      {
        heading: 'For how long',
        paragraphs: [
          'Until you delete it, or delete your account. Messages that you sent then stay with their recipients, without your name. An upload that you never use is erased after a day. Backups hold deleted data until they are replaced.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'In the app you can correct your data, download it and delete your account.',
          `The team that runs Tarima is responsible for your data. Write to ${support} to ask about it, or to object to or restrict its use. You can also complain to your data protection authority (in Spain, the AEPD).`,
        ],
      },
    ],
  }),

  es: (support) => ({
    title: 'Aviso de privacidad',
    summary:
      'Guardamos lo que Tarima necesita para funcionar. No vendemos tus datos ni usamos rastreadores publicitarios o cookies.',
    sections: [
      {
        heading: 'Qué guardamos',
        items: [
          'Tu cuenta: correo, idioma, un hash de tu contraseña, tus sesiones abiertas y cuándo aceptaste las condiciones.',
          'Si entras con Facebook, Twitter o Instagram: el identificador que nos dan y, si lo comparten, tu correo. No conservamos ningún acceso a esas cuentas.',
          'Lo que añades: perfiles, publicaciones, archivos, comentarios, me gusta, guardados, perfiles seguidos, valoraciones, mensajes, bloqueos, denuncias y consultas a soporte.',
          'Tus notificaciones y sus ajustes, y lo que los administradores deciden sobre tus publicaciones o tu cuenta.',
          'Contra los abusos: recuentos temporales de peticiones, bajo un hash de tu cuenta, correo o dirección de red, y un registro de peticiones que no contiene búsquedas ni posiciones.',
        ],
      },
      {
        heading: 'Para qué',
        paragraphs: [
          'Lo usamos para darte el servicio en el que te registraste y, por interés legítimo, para mantenerlo seguro y corregir sus fallos. Solo te escribimos sobre tu cuenta y, salvo que lo desactives, sobre mensajes sin leer.',
        ],
      },
      {
        heading: 'Quién ve qué',
        items: [
          'Los miembros ven tus perfiles, publicaciones aprobadas, comentarios, me gusta, perfiles seguidos y valoraciones. Nunca ven el correo de tu cuenta.',
          'Cualquiera que tenga el enlace puede ver una publicación aprobada, y el nombre, la foto, el tipo y la localidad de un perfil. Solo las salas, los estudios, los locales de ensayo, las tiendas, los luthiers y los centros de formación muestran ahí también su portada, descripción, dirección y valoración, y están abiertos a los buscadores.',
          'Un chat lo ven sus dos miembros. Si uno denuncia un mensaje, los administradores ven solo ese mensaje. Los chats no están cifrados de extremo a extremo.',
          'Los administradores ven las publicaciones en revisión, las denuncias, las consultas a soporte y el correo de una cuenta.',
        ],
      },
      {
        heading: 'Tu ubicación',
        paragraphs: [
          'Si lo permites, tu posición sirve para ordenar una búsqueda por distancia. No se guarda.',
          'Los seis tipos de local citados muestran su dirección y su punto en el mapa. En los demás perfiles, la posición se redondea a un kilómetro, más o menos, antes de guardarla, y la dirección es privada salvo que decidas mostrarla.',
          'Quitamos la ubicación y los demás metadatos de cada foto, vídeo y audio que subes.',
        ],
      },
      {
        heading: 'Quién más interviene',
        items: [
          'Las empresas que, por encargo nuestro, alojan los servidores y los archivos y entregan el correo.',
          'Google (Firebase Crashlytics), que puede recibir un informe técnico, con el modelo del dispositivo y un identificador de la instalación, cuando la app del móvil falla.',
          'Apple, Google o el proveedor de los mapas, que conoce tu dirección de red y la zona mostrada cuando abres un mapa.',
          'Las autoridades, cuando la ley nos obliga.',
        ],
      },
      {
        heading: 'En tu dispositivo',
        paragraphs: [
          'La app guarda tu sesión, tus preferencias, tus borradores y una copia de lo último que viste, para funcionar sin conexión. Al cerrar sesión se borran la sesión y esa copia. Tus borradores se quedan para cuando vuelvas.',
        ],
      },
      {
        heading: 'Durante cuánto tiempo',
        paragraphs: [
          'Hasta que lo elimines o elimines tu cuenta. Los mensajes que enviaste se quedan entonces con sus destinatarios, sin tu nombre. Un archivo que subes y no llegas a usar se borra al cabo de un día. Las copias de seguridad conservan los datos eliminados hasta que se sustituyen.',
        ],
      },
      {
        heading: 'Tus derechos',
        paragraphs: [
          'En la app puedes corregir tus datos, descargarlos y eliminar tu cuenta.',
          `El responsable de tus datos es el equipo que gestiona Tarima. Escribe a ${support} para preguntar por ellos, oponerte a su uso o limitarlo. También puedes reclamar ante tu autoridad de protección de datos (en España, la AEPD).`,
        ],
      },
    ],
  }),
};
