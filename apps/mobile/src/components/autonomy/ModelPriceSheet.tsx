import { zodResolver } from '@hookform/resolvers/zod';
import { idSchema, type ModelPrice } from '@pennant/shared';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { useServerMutation } from '../../hooks/use-server-mutation';
import { i18n } from '../../locales/i18n';
import { getErrorMessage } from '../../services/error-message';
import { showToast } from '../../stores/toast-store';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { formatAmountInput, priceTextSchema } from './usd-amount';

const PRICE_FIELD_NAMES = ['inputUsd', 'outputUsd', 'cacheReadUsd', 'cacheWriteUsd'] as const;

const formSchema = z.object({
  model: z
    .string()
    .trim()
    .refine((model) => idSchema.safeParse(model).success, {
      error: () => i18n.t('autonomy:prices.modelRequired'),
    }),
  inputUsd: priceTextSchema,
  outputUsd: priceTextSchema,
  cacheReadUsd: priceTextSchema,
  cacheWriteUsd: priceTextSchema,
});

interface ModelPriceSheetProps {
  serverId: string;
  /** Empty for a new model. */
  model: string;
  price: ModelPrice | undefined;
  onClosed: () => void;
}

/** Opens when mounted. */
export function ModelPriceSheet({ serverId, model, price, onClosed }: ModelPriceSheetProps) {
  const { t } = useTranslation(['autonomy', 'common']);
  const [isOpen, setIsOpen] = useState(true);
  const priceTexts = PRICE_FIELD_NAMES.map((name) => [name, price ? formatAmountInput(price[name]) : '']);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { model, ...Object.fromEntries(priceTexts) },
  });

  function closeWithToast(message: string) {
    setIsOpen(false);
    showToast(message);
  }
  const savePrice = useServerMutation(serverId, 'savePriceOverride', {
    invalidates: ['getUsage'],
    onSuccess: () => closeWithToast(t('prices.saved')),
  });
  const deletePrice = useServerMutation(serverId, 'deletePriceOverride', {
    invalidates: ['getUsage'],
    onSuccess: () => closeWithToast(t('prices.removed')),
  });
  const error = savePrice.error ?? deletePrice.error;

  return (
    <Sheet
      isOpen={isOpen}
      title={model || t('prices.add')}
      isDismissible={!formState.isDirty}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
    >
      {model === '' && <FormTextField isCode control={control} name="model" label={t('prices.model')} />}
      <Section hint={t('prices.unit')}>
        <View style={styles.grid}>
          {PRICE_FIELD_NAMES.map((name) => (
            <View key={name} style={styles.cell}>
              <FormTextField
                control={control}
                name={name}
                label={t(`prices.${name}`)}
                prefix="$"
                inputMode="decimal"
              />
            </View>
          ))}
        </View>
      </Section>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('common:save')}
        isPending={savePrice.isPending}
        onPress={handleSubmit((body) => savePrice.mutate({ body }))}
      />
      {price?.source === 'user' && (
        <Button
          variant="text"
          label={t('prices.reset')}
          isPending={deletePrice.isPending}
          onPress={() => deletePrice.mutate({ query: { model } })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
