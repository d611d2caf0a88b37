import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Artwork, type ArtworkName } from './Artwork';
import { Button } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  artwork?: ArtworkName;
  title: string;
  message?: string;
  action?: ComponentProps<typeof Button>;
  /** Shown below the action. */
  children?: ReactNode;
}

/** Centers itself in the available height, and scrolls when large text does not fit. */
export function EmptyState({ artwork = 'pennant', title, message, action, children }: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <Artwork name={artwork} />
      <Text role="heading" variant="headline" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: SPACING.xs },
});
