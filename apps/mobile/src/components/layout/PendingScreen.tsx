import { getErrorMessage } from '../../services/error-message';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonList } from '../ui/Skeleton';
import { CompactHeader } from './CompactHeader';
import { Screen } from './Screen';
import { ScrollScreen } from './ScrollScreen';

interface PendingScreenProps {
  title: string;
  subtitle?: string;
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for a form until its initial values have loaded. */
export function PendingScreen({ title, subtitle, error, onRetry }: PendingScreenProps) {
  const header = <CompactHeader title={title} subtitle={subtitle} />;
  return error ? (
    <Screen header={header}>
      <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
    </Screen>
  ) : (
    <ScrollScreen header={header}>
      <SkeletonList />
    </ScrollScreen>
  );
}
