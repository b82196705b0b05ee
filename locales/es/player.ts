import type * as en from '../en';
import type { Translated } from '../translated';

export const player: Translated<typeof en.player> = {
  title: 'Reproduciendo',
  open: 'Abrir el reproductor: {{title}}',
  stop: 'Detener y cerrar el reproductor',
  play: 'Reproducir',
  pause: 'Pausar',
  playVideo: 'Reproducir vídeo, {{duration}}',
  recording: 'Grabación',
  track: 'Pista {{number}}',
  position: 'Posición',
  rewind: 'Retroceder 10 segundos',
  forward: 'Avanzar 10 segundos',
  previous: 'Pista anterior',
  next: 'Pista siguiente',
  failed: 'No se ha podido reproducir',
};
