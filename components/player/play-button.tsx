import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import type { PlaybackStatus } from '@/store/playback';

const BUTTONS = {
  loading: { icon: 'hourglass-empty', label: 'player.pause' },
  playing: { icon: 'pause', label: 'player.pause' },
  paused: { icon: 'play-arrow', label: 'player.play' },
  failed: { icon: 'refresh', label: 'common.retry' },
} as const;

interface PlayButtonProps extends Omit<ComponentProps<typeof IconButton>, 'icon' | 'label'> {
  status: PlaybackStatus;
}

export function PlayButton({ status, ...button }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const { icon, label } = BUTTONS[status];
  return <IconButton icon={icon} label={t(label)} aria-busy={status === 'loading'} {...button} />;
}
