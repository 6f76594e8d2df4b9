import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

interface PlayButtonProps {
  isPlaying: boolean;
  onPlay: () => void;
  onStop: () => void;
}

export function PlayButton({ isPlaying, onPlay, onStop }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      icon={isPlaying ? 'finish' : 'play'}
      label={t(isPlaying ? 'sound.stopButton' : 'sound.play')}
      onPress={isPlaying ? onStop : onPlay}
    />
  );
}
