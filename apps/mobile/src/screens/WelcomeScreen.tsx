import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame } from '../components/layout/ScreenFrame';
import { WelcomeArtwork } from '../components/onboarding/WelcomeArtwork';
import { Button } from '../components/ui/Button';
import { Text } from '../components/ui/Text';
import { useAppServices } from '../hooks/use-app-services';
import type { RootStackParamList } from '../navigation/routes';
import { SPACING } from '../theme/metrics';

export function WelcomeScreen({ navigation }: NativeStackScreenProps<RootStackParamList, 'Welcome'>) {
  const { t } = useTranslation('onboarding');
  const { serverRegistry } = useAppServices();
  const insets = useSafeAreaInsets();

  return (
    <ScreenFrame>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <WelcomeArtwork />
        <View style={styles.body}>
          <View style={styles.introduction}>
            <Text role="heading" variant="display">
              {t('welcome.title')}
            </Text>
            <Text variant="lead" color="textSecondary">
              {t('welcome.tagline')}
            </Text>
          </View>
          <View style={styles.actions}>
            <Button label={t('welcome.demo')} onPress={serverRegistry.enterDemo} />
            <Button
              variant="secondary"
              label={t('setup.title')}
              onPress={() => navigation.navigate('ServerSetup')}
            />
            <Button variant="text" label={t('add.title')} onPress={() => navigation.navigate('AddServer')} />
          </View>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: 480,
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  introduction: { gap: SPACING.sm },
  actions: { gap: SPACING.md },
});
