import type { LucideIcon } from 'lucide-react-native';
import { type ColorName, useTheme } from '@/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: ColorName;
  filled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, tone = 'text', filled = false }: IconProps) {
  const color = useTheme().colors[tone];
  return (
    <Glyph size={size} color={color} fill={filled ? color : 'none'} strokeWidth={1.8} aria-hidden />
  );
}
