import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '../../hooks/use-copy-text';
import type { ColorName } from '../../theme/colors';
import { IconButton } from './IconButton';

interface CopyButtonProps {
  text: string;
  label?: string;
  color?: ColorName;
}

export function CopyButton({ text, label, color }: CopyButtonProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <IconButton
      icon={Copy}
      iconSize={18}
      color={color}
      label={label ?? t('copy')}
      onPress={() => copyText(text)}
    />
  );
}
