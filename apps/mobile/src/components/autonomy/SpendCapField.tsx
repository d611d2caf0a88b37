import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { useUpdateAutonomy } from '../../hooks/use-update-autonomy';
import { formatUsd } from '../../locales/format';
import { getErrorMessage } from '../../services/error-message';
import { showToast } from '../../stores/toast-store';
import { DiscardChangesGuard } from '../layout/DiscardChangesGuard';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { formatAmountInput, spendCapTextSchema } from './usd-amount';

const formSchema = z.object({
  spendCapUsd: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(spendCapTextSchema.nullable()),
});

function getFormValues(spendCapUsd: number | null) {
  return { spendCapUsd: spendCapUsd === null ? '' : formatAmountInput(spendCapUsd) };
}

export function SpendCapField({ serverId, spendCapUsd }: { serverId: string; spendCapUsd: number | null }) {
  const { t } = useTranslation('autonomy');
  const updateAutonomy = useUpdateAutonomy(serverId);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    values: getFormValues(spendCapUsd),
  });

  const saveSpendCap = handleSubmit((changes) =>
    updateAutonomy.mutate(changes, {
      onSuccess({ spendCapUsd: savedCapUsd }) {
        reset(getFormValues(savedCapUsd));
        Keyboard.dismiss();
        showToast(
          savedCapUsd === null ? t('cap.removed') : t('cap.saved', { amount: formatUsd(savedCapUsd) }),
        );
      },
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="spendCapUsd"
        label={t('cap.label')}
        prefix="$"
        placeholder={t('cap.placeholder')}
        hint={t('cap.hint')}
        error={updateAutonomy.error ? getErrorMessage(updateAutonomy.error) : undefined}
        inputMode="decimal"
        returnKeyType="done"
        onSubmitEditing={() => saveSpendCap()}
        trailing={
          formState.isDirty && (
            <Button
              isCompact
              variant="text"
              label={t('cap.saveShort')}
              accessibilityLabel={t('cap.save')}
              isPending={updateAutonomy.isPending}
              onPress={saveSpendCap}
            />
          )
        }
      />
      <DiscardChangesGuard hasChanges={formState.isDirty} />
    </>
  );
}
