import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '../../theme/colors';
import { SIZES } from '../../theme/metrics';
import { type ButtonVariant, useButtonVariant } from './button-variants';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  color?: ColorName;
  iconSize?: number;
  isPending?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  iconSize = 22,
  isPending = false,
  isSelected,
  disabled = false,
}: IconButtonProps) {
  const { contentColor, containerStyle } = useButtonVariant(variant, disabled && !isPending);
  const size = variant === 'plain' ? SIZES.touchTarget : SIZES.control;
  const iconColor = color ?? contentColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      aria-selected={isSelected}
      disabled={disabled || isPending}
      onPress={onPress}
      style={[containerStyle, { width: size, height: size }]}
    >
      {isPending ? <Spinner color={iconColor} /> : <Icon icon={icon} size={iconSize} color={iconColor} />}
    </Touchable>
  );
}
