import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ServerInput } from '../../hooks/use-save-server';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import type { ServerFormValues } from './server-form-schema';

interface ControlProps {
  control: Control<ServerFormValues, unknown, ServerInput>;
}

function HeaderFields({ control }: ControlProps) {
  const { t } = useTranslation('onboarding');
  const { fields, append, remove } = useFieldArray({ control, name: 'headers' });
  const addButton = (
    <Button
      isCompact
      variant="text"
      icon={Plus}
      label={t(fields.length > 0 ? 'headers.add' : 'headers.addFirst')}
      onPress={() => append({ name: '', value: '' })}
      style={styles.addButton}
    />
  );

  if (fields.length === 0) {
    return addButton;
  }
  return (
    <Section label={t('headers.title')} hint={t('headers.hint')}>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.header}>
          <FormTextField
            isCode
            isLabelHidden
            control={control}
            name={`headers.${index}.name`}
            label={t('headers.name', { number: index + 1 })}
            placeholder={t('headers.namePlaceholder')}
            trailing={
              <IconButton
                icon={X}
                iconSize={18}
                label={t('headers.remove', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
          <FormTextField
            isSecret
            isLabelHidden
            control={control}
            name={`headers.${index}.value`}
            label={t('headers.value', { number: index + 1 })}
            placeholder={t('headers.valuePlaceholder')}
          />
        </View>
      ))}
      {addButton}
    </Section>
  );
}

interface ServerFieldsProps extends ControlProps {
  /** False while a pairing link supplies the token. */
  hasTokenField?: boolean;
  onAddressChange?: (text: string) => void;
  onSubmit: () => void;
}

export function ServerFields({
  control,
  hasTokenField = true,
  onAddressChange,
  onSubmit,
}: ServerFieldsProps) {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        isCode
        control={control}
        name="address"
        label={t('form.address')}
        placeholder={t('form.addressPlaceholder')}
        keyboardType="url"
        onChangeText={onAddressChange}
      />
      {hasTokenField && (
        <FormTextField
          isSecret
          control={control}
          name="token"
          label={t('form.token')}
          returnKeyType="go"
          onSubmitEditing={onSubmit}
        />
      )}
      <HeaderFields control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  addButton: { alignSelf: 'flex-start', marginLeft: -SPACING.md, marginVertical: -SPACING.sm },
});
