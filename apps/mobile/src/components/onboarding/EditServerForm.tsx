import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useUpdateServer } from '../../hooks/use-save-server';
import type { Credentials } from '../../services/credentials';
import type { Server } from '../../stores/server-store';
import { showToast } from '../../stores/toast-store';
import { CompactHeader } from '../layout/CompactHeader';
import { DiscardChangesGuard } from '../layout/DiscardChangesGuard';
import { RevealOnMount } from '../layout/RevealOnMount';
import { ScrollScreen } from '../layout/ScrollScreen';
import { Button } from '../ui/Button';
import { ConnectionFailureCard } from './ConnectionFailureCard';
import { getServerFormValues, serverFormSchema } from './server-form-schema';
import { ServerFields } from './ServerFields';

interface EditServerFormProps {
  server: Server;
  credentials: Credentials;
}

export function EditServerForm({ server, credentials }: EditServerFormProps) {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const updateServer = useUpdateServer(server, credentials);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(serverFormSchema),
    defaultValues: getServerFormValues({ ...server, ...credentials }),
  });
  const submitForm = handleSubmit((input) => {
    Keyboard.dismiss();
    updateServer.mutate(input, { onSuccess: () => showToast(t('edit.saved')) });
  });

  useEffect(() => {
    if (updateServer.isSuccess) navigation.goBack();
  }, [updateServer.isSuccess, navigation]);

  return (
    <ScrollScreen
      header={<CompactHeader title={t('edit.title')} />}
      footer={
        <Button
          label={t(updateServer.isError ? 'add.testAgain' : 'edit.save')}
          isPending={updateServer.isPending}
          onPress={submitForm}
        />
      }
    >
      <ServerFields control={control} onSubmit={submitForm} />
      {updateServer.isError && (
        <RevealOnMount>
          <ConnectionFailureCard error={updateServer.error} baseUrl={updateServer.variables.baseUrl} />
        </RevealOnMount>
      )}
      <DiscardChangesGuard hasChanges={formState.isDirty && !updateServer.isSuccess} />
    </ScrollScreen>
  );
}
