import type * as en from '../en';
import type { Translated } from '../translated';

export const report: Translated<typeof en.report> = {
  action: 'Denunciar',
  title: {
    post: 'Denunciar la publicación',
    comment: 'Denunciar el comentario',
    profile: 'Denunciar el perfil',
    message: 'Denunciar el mensaje',
    rating: 'Denunciar la valoración',
  },
  privacy: 'Nadie sabrá que la denuncia es tuya, salvo el equipo.',
  messagePrivacy: 'El equipo solo verá este mensaje, no tu conversación.',
  send: 'Enviar denuncia',
  sent: 'Gracias. El equipo lo revisará',
  reason: 'Motivo',
  ownWords: 'O con tus palabras',
  reasons: {
    off_topic: 'No trata de música',
    spam: 'Spam',
    offensive: 'Ofensivo',
    harassment: 'Acoso',
    child_safety: 'Pone en riesgo a un menor',
    copyright: 'Obra ajena',
    personal_data: 'Datos personales',
    misleading: 'Engaño o estafa',
    incomplete: 'Faltan datos',
  },
};
