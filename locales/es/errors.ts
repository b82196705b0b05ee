import type * as en from '../en';
import type { Translated } from '../translated';

export const problems: Translated<typeof en.problems> = {
  required: 'Este dato es obligatorio',
  invalid: 'Esto no es válido',
  unknown_field: 'Este campo no existe',
  too_short: 'Usa al menos {{limit}} caracteres',
  too_long: 'Usa como mucho {{limit}} caracteres',
  too_few: 'Añade al menos {{limit}}',
  too_many: 'No pases de {{limit}}',
  too_small: 'El mínimo es {{limit}}',
  too_big: 'El máximo es {{limit}}',
  unprintable: 'Quita el carácter que no se puede mostrar',

  // Accounts
  bad_email: 'Escribe un correo como nombre@example.org',
  email_taken: 'Ya hay una cuenta con esta dirección',
  same_email: 'Esta ya es tu dirección',
  wrong_password: 'La contraseña no es correcta',
  bad_code: 'Escribe las {{limit}} cifras del correo',
  wrong_code: 'El código no es correcto o ha caducado',

  // Media
  upload_missing: 'Este archivo ya no está en el servidor. Añádelo de nuevo',
  upload_in_use: 'Este archivo ya se usa en otro sitio. Añádelo de nuevo',
  not_a_picture: 'Elige una imagen',

  // Profiles
  bad_phone: 'Escribe un teléfono como +34 944 12 34 56',
  hours_overlap: 'Estas horas se solapan',
  bad_link: 'Escribe una dirección web como example.org/grupo',

  // Money
  bad_amount: 'Escribe un importe como 12,50',

  // Posts
  repeated_file: 'Este archivo ya está añadido',
  wrong_file_type: 'Este tipo de publicación no admite ese archivo',
  kind_is_fixed: 'No se puede cambiar el tipo de una publicación',
  not_a_venue: 'No se puede vincular esta sala',
  unknown_time_zone: 'Elige una localidad de la lista para que sepamos su zona horaria',
  date_in_past: 'La fecha debe ser futura',
};

export const failures: Translated<typeof en.failures> = {
  unreachable: 'No se puede conectar con Tarima. Revisa tu conexión',
  unexpected: 'Algo ha salido mal',
  signed_out: 'Inicia sesión para continuar',
  suspended: 'Esta cuenta está suspendida',
  forbidden: 'No tienes permiso para hacer esto',
  profile_required: 'Crea un perfil primero',
  not_your_profile: 'Ese perfil no es tuyo',
  not_found: 'Esto no existe o ya no está disponible',
  too_large: 'Es demasiado grande para enviarlo',
  invalid: 'Hay campos que revisar',
  malformed: 'No se ha podido leer la petición',
  too_fast: 'Demasiados intentos. Espera un poco y vuelve a probar',
  internal: 'Algo ha fallado por nuestra parte',
  unavailable: 'Tarima no está disponible ahora mismo. Prueba en un momento',

  // Accounts
  wrong_credentials: 'El correo o la contraseña no son correctos',
  email_taken: 'Ya hay una cuenta con este correo',
  email_required: 'Añade primero un correo',
  nothing_to_confirm: 'No hay ningún correo pendiente de confirmar',
  last_sign_in_method: 'Añade otra forma de entrar antes de quitar esta',
  social_denied: 'No has dado permiso a Tarima, así que nada ha cambiado',
  social_unavailable: 'Ese servicio no responde. Prueba más tarde o usa otro',
  social_expired: 'Este inicio de sesión ha caducado. Empieza de nuevo',
  social_taken: 'Esa cuenta social está vinculada a otra cuenta de Tarima',
  social_already_linked: 'Ya tienes vinculada otra cuenta de ese servicio. Desvincúlala primero',

  // Media
  empty_file: 'El archivo está vacío',
  unsupported_file:
    'Usa una imagen (JPEG, PNG, WebP, GIF, AVIF), un vídeo (MP4, MOV, WebM) o un audio (MP3, M4A, AAC, WAV, FLAC, Ogg)',
  unsupported_codec: 'Esta codificación no se puede reproducir. Expórtalo como H.264, AAC o MP3',
  damaged_file: 'El archivo está dañado o incompleto',
  too_many_pixels: 'Una imagen puede tener hasta 64 megapíxeles',
  video_too_long: 'Un vídeo puede durar hasta 3 minutos',
  image_too_large: 'Una imagen puede ocupar hasta 20 MB',
  video_too_large: 'Un vídeo puede ocupar hasta 100 MB',
  audio_too_large: 'Un audio puede ocupar hasta 20 MB',
  file_too_large: 'Un vídeo puede ocupar hasta 100 MB, y cualquier otro archivo hasta 20 MB',
  bad_range: 'Esa parte del archivo no existe',
  storage_unavailable: 'Los archivos no están disponibles ahora mismo. Prueba en un momento',

  // Profiles
  type_taken: 'Ya tienes un perfil de este tipo',
  own_profile: 'No puedes seguir ni valorar tus propios perfiles',
  cannot_reach: 'No puedes seguir ni valorar a este usuario',
  shortlist_full: 'Tu lista de guardados está llena. Quita alguno primero',
  last_profile: 'Una cuenta necesita al menos un perfil',

  // Posts
  already_decided: 'Esta publicación ya se ha revisado',
  not_approved: 'Esta publicación aún no está aprobada',
  post_removed: 'Esta publicación se ha retirado y no se puede editar',
  stale_revision: 'La publicación se ha editado después de que la abrieras',

  // Chat
  cannot_message: 'No puedes escribir a este usuario',

  // Moderation
  report_closed: 'Estas denuncias ya se han atendido',
  ticket_closed: 'Esta consulta está cerrada',
};
