import type { LegalText } from './document';

export const terms: LegalText = {
  en: (support) => ({
    title: 'Terms of use',
    summary:
      'Tarima is a free place for musicians and music businesses to find one another. By making an account you accept these terms.',
    sections: [
      {
        heading: 'Who can join',
        paragraphs: [
          'You must be at least 16 years old. If you make a profile for a band or a business, you must be entitled to speak for it.',
          'Keep your password and your codes to yourself. You answer for what is done from your account.',
        ],
      },
      {
        heading: 'What you publish',
        paragraphs: [
          'Your words, pictures, videos and music stay yours. You allow us, free of charge, to store them, resize them and show them in Tarima and on the pages of shared links, until you delete them.',
          'Publish only what you made or have permission to use, and ask the people who appear in it.',
        ],
      },
      {
        id: 'forbidden',
        heading: 'What is forbidden',
        paragraphs: ['We tolerate none of this in profiles, posts, comments, ratings or messages:'],
        items: [
          'Anything that sexualises, exploits or endangers a person under 18.',
          'Pornography, and intimate pictures shared without consent.',
          'Threats, harassment, bullying, and hatred of people for who they are.',
          'Gratuitous violence, and encouraging terrorism or self-harm.',
          'Work that belongs to someone else, used without permission.',
          'Posing as someone else, or revealing their private details.',
          'Scams, spam, and ratings that are false or paid for.',
          'Stolen or counterfeit goods, weapons, drugs, and anything else illegal.',
        ],
      },
      {
        id: 'child-safety',
        heading: 'Child-safety standards',
        paragraphs: [
          'Tarima forbids child sexual abuse and exploitation in every form, including grooming, sextortion, trafficking, and sexual material of anyone under 18, whether real, drawn or generated.',
          'When we learn of it we remove it, suspend the account and inform the competent authorities, as the law requires.',
          `Use Report on the profile, post, comment, rating or message, or write to ${support}, our contact for child safety. If a child is in danger now, call the emergency services first (112 in the European Union).`,
        ],
      },
      {
        heading: 'Review, reports and blocks',
        paragraphs: [
          'An administrator reviews each post before others see it, and again after an edit. If yours is rejected you are told why, and can mend it and send it again. Profiles, comments, ratings and messages appear at once, and are reviewed when someone reports them.',
          'You can block anyone. We may remove what breaks these terms and suspend the account behind it. If you think that we got it wrong, write to support, which stays open to suspended accounts.',
        ],
      },
      {
        heading: 'Buying, selling and hiring',
        paragraphs: [
          'Sales, rentals, lessons and bookings are agreed between members. Tarima is no party to them, handles no payments and takes no commission. We do not verify identities, qualifications or goods.',
          'Describe what you offer truthfully, and keep to the tax and consumer rules that apply to you. See an instrument before you pay for it.',
        ],
      },
      {
        heading: 'The service',
        paragraphs: [
          'We work to keep Tarima running, but cannot promise that it always will, so keep your own copy of what you upload. As far as the law allows, we are not liable for what members do or publish. Nothing here limits your rights as a consumer.',
          'You can delete your account at any time. If these terms change, the new text and its date appear here.',
        ],
      },
      {
        heading: 'Contact',
        paragraphs: [`Use the support form in Settings, or write to ${support}.`],
      },
    ],
  }),

  es: (support) => ({
    title: 'Condiciones de uso',
    summary:
      'Tarima es un lugar gratuito donde se encuentran músicos y negocios de la música. Al crear una cuenta aceptas estas condiciones.',
    sections: [
      {
        heading: 'Quién puede unirse',
        paragraphs: [
          'Debes tener al menos 16 años. Si creas el perfil de un grupo o de un negocio, debes tener permiso para hablar en su nombre.',
          'No compartas tu contraseña ni tus códigos. Respondes de lo que se haga desde tu cuenta.',
        ],
      },
      {
        heading: 'Lo que publicas',
        paragraphs: [
          'Tus textos, fotos, vídeos y música siguen siendo tuyos. Nos autorizas, sin coste, a guardarlos, cambiar su tamaño y mostrarlos en Tarima y en las páginas de los enlaces compartidos, hasta que los elimines.',
          'Publica solo lo que hayas creado o tengas permiso para usar, y pregunta a quienes aparezcan.',
        ],
      },
      {
        id: 'forbidden',
        heading: 'Qué está prohibido',
        paragraphs: [
          'No toleramos nada de esto en perfiles, publicaciones, comentarios, valoraciones ni mensajes:',
        ],
        items: [
          'Todo lo que sexualice, explote o ponga en peligro a una persona menor de 18 años.',
          'La pornografía y las imágenes íntimas difundidas sin consentimiento.',
          'Las amenazas, el acoso, la intimidación y el odio a alguien por ser quien es.',
          'La violencia gratuita y la incitación al terrorismo o a las autolesiones.',
          'Las obras ajenas usadas sin permiso.',
          'Hacerse pasar por otra persona o revelar sus datos privados.',
          'Las estafas, el spam y las valoraciones falsas o pagadas.',
          'Los artículos robados o falsificados, las armas, las drogas y cualquier otra cosa ilegal.',
        ],
      },
      {
        id: 'child-safety',
        heading: 'Normas de protección de menores',
        paragraphs: [
          'Tarima prohíbe el abuso y la explotación sexual infantil en todas sus formas, incluidos el acercamiento con fines sexuales, la extorsión sexual, la trata y el material sexual de menores de 18 años, sea real, dibujado o generado.',
          'Cuando tenemos noticia de ello, lo retiramos, suspendemos la cuenta e informamos a las autoridades competentes, como exige la ley.',
          `Usa Denunciar en el perfil, la publicación, el comentario, la valoración o el mensaje, o escribe a ${support}, nuestro contacto para la protección de menores. Si un menor corre peligro ahora, llama antes a emergencias (112 en la Unión Europea).`,
        ],
      },
      {
        heading: 'Revisión, denuncias y bloqueos',
        paragraphs: [
          'Un administrador revisa cada publicación antes de que otros la vean, y de nuevo si se edita. Si rechazamos la tuya, te decimos por qué y puedes corregirla y volver a enviarla. Los perfiles, comentarios, valoraciones y mensajes aparecen al momento y se revisan cuando alguien los denuncia.',
          'Puedes bloquear a cualquiera. Podemos retirar lo que incumpla estas condiciones y suspender la cuenta responsable. Si crees que nos hemos equivocado, escribe a soporte, que sigue abierto para las cuentas suspendidas.',
        ],
      },
      {
        heading: 'Comprar, vender y contratar',
        paragraphs: [
          'Las ventas, los alquileres, las clases y las contrataciones se acuerdan entre miembros. Tarima no es parte en ellos, no gestiona pagos ni cobra comisión. No verificamos identidades, titulaciones ni artículos.',
          'Describe con veracidad lo que ofreces y cumple las normas fiscales y de consumo que te correspondan. Examina un instrumento antes de pagarlo.',
        ],
      },
      {
        heading: 'El servicio',
        paragraphs: [
          'Trabajamos para que Tarima funcione, pero no podemos prometer que lo haga siempre: guarda tu propia copia de lo que subas. Hasta donde permite la ley, no respondemos de lo que hagan o publiquen los miembros. Nada de esto limita tus derechos como consumidor.',
          'Puedes eliminar tu cuenta cuando quieras. Si estas condiciones cambian, el nuevo texto y su fecha aparecerán aquí.',
        ],
      },
      {
        heading: 'Contacto',
        paragraphs: [`Usa el formulario de soporte en Ajustes o escribe a ${support}.`],
      },
    ],
  }),
};
