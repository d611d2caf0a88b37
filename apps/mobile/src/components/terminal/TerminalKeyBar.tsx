import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { RADIUS, SIZES } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TEXT_KEYS = ['escape', 'tab', 'control', 'interrupt'] as const;
const ARROW_KEYS = [
  ['up', ArrowUp],
  ['down', ArrowDown],
  ['left', ArrowLeft],
  ['right', ArrowRight],
] as const satisfies [string, LucideIcon][];

export type TerminalKey = (typeof TEXT_KEYS)[number] | (typeof ARROW_KEYS)[number][0];

interface TerminalKeyBarProps {
  isControlHeld: boolean;
  disabled: boolean;
  onKeyPress: (key: TerminalKey) => void;
}

export function TerminalKeyBar({ isControlHeld, disabled, onKeyPress }: TerminalKeyBarProps) {
  const { t } = useTranslation('terminal');
  const styles = useStyles();
  const color = disabled ? 'textTertiary' : 'text';
  const getKeyProps = (key: TerminalKey) => ({
    'aria-label': t(`keyName.${key}`),
    disabled,
    onPress: () => onKeyPress(key),
  });

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    >
      {TEXT_KEYS.map((key) => {
        const isHeld = key === 'control' && isControlHeld;
        return (
          <Touchable
            key={key}
            {...getKeyProps(key)}
            aria-selected={isHeld}
            style={[styles.key, isHeld && styles.heldKey]}
          >
            <Text variant="codeStrong" color={isHeld ? 'background' : color} maxFontSizeMultiplier={1.3}>
              {t(`keyCap.${key}`)}
            </Text>
          </Touchable>
        );
      })}
      {ARROW_KEYS.map(([key, icon]) => (
        <Touchable key={key} {...getKeyProps(key)} style={styles.key}>
          <Icon icon={icon} color={color} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keys: { flexGrow: 1, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
  },
  heldKey: { backgroundColor: colors.text },
}));
