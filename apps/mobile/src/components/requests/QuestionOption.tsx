import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS_BY_ROLE = {
  radio: { checked: CircleDot, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface QuestionOptionProps {
  role: keyof typeof ICONS_BY_ROLE;
  label: string;
  description?: string;
  isChecked: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function QuestionOption({
  role,
  label,
  description,
  isChecked,
  disabled,
  onPress,
}: QuestionOptionProps) {
  const styles = useStyles();
  const icons = ICONS_BY_ROLE[role];
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, isChecked && styles.checked]}
    >
      <Icon icon={isChecked ? icons.checked : icons.unchecked} color={isChecked ? 'primary' : 'text'} />
      <View style={styles.text}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="secondary" color="textTertiary">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: SIZES.outline,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
  },
  checked: { borderColor: colors.primary },
  text: { flex: 1 },
}));
