import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppLock } from '../../hooks/use-app-lock';
import { ScreenFrame } from '../layout/ScreenFrame';
import { EmptyState } from '../ui/EmptyState';

/** Covers the app, open sheets included, while it is locked. `children` stay mounted and keep their state. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { isLocked, requestUnlock } = useAppLock();
  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={[styles.content, isLocked && styles.hidden]}>
        {children}
      </View>
      {isLocked && (
        <TrueSheetOverlay>
          <View aria-modal style={StyleSheet.absoluteFill}>
            <ScreenFrame>
              <EmptyState
                artwork="lock"
                title={t('lock.title')}
                message={t('lock.message')}
                action={{ label: t('lock.unlock'), icon: LockOpen, onPress: requestUnlock }}
              />
            </ScreenFrame>
          </View>
        </TrueSheetOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });
