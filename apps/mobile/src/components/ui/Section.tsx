import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { SPACING } from '../../theme/metrics';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface SectionProps {
  label?: string;
  hint?: string;
  /** Replaces `hint`, and is announced. */
  error?: string;
  children: ReactNode;
}

/** A label above a field or list, and a hint or error below it. */
export function Section({ label, hint, error, children }: SectionProps) {
  useAnnouncement(error);
  return (
    <View style={styles.section}>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      {children}
      {error ? (
        <Text role="alert" variant="secondaryMedium" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
