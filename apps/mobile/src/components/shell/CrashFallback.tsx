import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '../../hooks/use-copy-text';
import { ScreenFrame } from '../layout/ScreenFrame';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Resetting mounts a new navigator, which starts at the first screen. */
export function CrashFallback({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const errorDetails = (error instanceof Error && error.stack) || String(error);
  return (
    <ScreenFrame>
      <EmptyState
        artwork="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
      >
        <Button variant="text" label={t('crash.copy')} onPress={() => copyText(errorDetails)} />
      </EmptyState>
    </ScreenFrame>
  );
}
