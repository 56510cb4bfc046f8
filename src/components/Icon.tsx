import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { usePalette } from '@/hooks/usePalette';
import { size as sizes, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Always decoration: a word or a label beside it carries the meaning. */
export const Icon = memo(function Icon({ name, tone = 'quiet', size = sizes.icon }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
});
