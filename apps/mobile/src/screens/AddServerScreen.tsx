import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CompactHeader } from '../components/layout/CompactHeader';
import { DiscardChangesGuard } from '../components/layout/DiscardChangesGuard';
import { RevealOnMount } from '../components/layout/RevealOnMount';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { ConnectionFailureCard } from '../components/onboarding/ConnectionFailureCard';
import { PairingCard } from '../components/onboarding/PairingCard';
import { PasteLinkSection } from '../components/onboarding/PasteLinkSection';
import { serverFormSchema } from '../components/onboarding/server-form-schema';
import { ServerFields } from '../components/onboarding/ServerFields';
import { Button } from '../components/ui/Button';
import { useAddServer } from '../hooks/use-save-server';
import { useIsDemoActive } from '../hooks/use-servers';
import type { RootStackParamList } from '../navigation/routes';
import { parsePairingLink } from '../services/pairing-link';

export function AddServerScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'AddServer'>) {
  const { t } = useTranslation('onboarding');
  const isDemoActive = useIsDemoActive();
  const linkText = route.params?.pairingLink;
  const pairingLink = useMemo(() => parsePairingLink(linkText ?? ''), [linkText]);
  const addServer = useAddServer(pairingLink);
  const { isSuccess, reset: resetAttempt } = addServer;
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: { name: '', address: '', token: '', headers: [] },
  });

  useEffect(() => {
    resetAttempt();
    if (pairingLink) {
      setValue('name', pairingLink.name);
      setValue('address', pairingLink.url, { shouldValidate: true });
      setValue('token', '');
    }
  }, [pairingLink, resetAttempt, setValue]);

  useEffect(() => {
    if (isSuccess) navigation.popTo('Tabs', { screen: 'SessionList' });
  }, [isSuccess, navigation]);

  const setLinkText = (text: string | undefined) => navigation.setParams({ pairingLink: text });
  const submitForm = handleSubmit((input) => {
    Keyboard.dismiss();
    addServer.mutate(input);
  });
  const submitLabel = t(pairingLink ? 'pairing.confirm' : 'add.test');

  return (
    <ScrollScreen
      header={
        <CompactHeader title={t('add.title')} subtitle={isDemoActive ? t('add.leavesDemo') : undefined} />
      }
      footer={
        <Button
          label={addServer.isError ? t('add.testAgain') : submitLabel}
          isPending={addServer.isPending}
          onPress={submitForm}
        />
      }
    >
      {pairingLink ? (
        <PairingCard pairingLink={pairingLink} />
      ) : (
        <PasteLinkSection hasIncompleteLink={linkText !== undefined} onPaste={setLinkText} />
      )}
      <ServerFields
        control={control}
        hasTokenField={!pairingLink}
        onAddressChange={(text) => parsePairingLink(text) && setLinkText(text)}
        onSubmit={submitForm}
      />
      {addServer.isError && (
        <RevealOnMount>
          <ConnectionFailureCard error={addServer.error} baseUrl={addServer.variables.baseUrl} />
        </RevealOnMount>
      )}
      {pairingLink && (
        <Button variant="text" label={t('pairing.useToken')} onPress={() => setLinkText(undefined)} />
      )}
      <DiscardChangesGuard hasChanges={formState.isDirty} />
    </ScrollScreen>
  );
}
