import type { AgentModel } from '@pennant/shared';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../ui/SelectField';
import type { LaunchFormState } from './launch-form';

interface ModelFieldProps {
  form: LaunchFormState;
  models: AgentModel[] | undefined;
  selectedModel: AgentModel | undefined;
  serverName: string;
  isLoading: boolean;
}

/** Two agents can list the same model id. */
const getModelKey = ({ agentType, id }: AgentModel) => `${agentType}/${id}`;

export function ModelField({ form, models, selectedModel, serverName, isLoading }: ModelFieldProps) {
  const { t } = useTranslation('launch');

  function selectModel(key: string): void {
    const model = models?.find((other) => getModelKey(other) === key);
    if (!model) return;
    form.setValue('model', model.id, { shouldDirty: true });
    form.setValue('agentType', model.agentType, { shouldDirty: true });
  }

  return (
    <SelectField
      label={t('model.label')}
      placeholder={t('model.placeholder')}
      options={(models ?? []).map((model) => ({
        value: getModelKey(model),
        label: model.name,
        detail: t(`model.agents.${model.agentType}`),
      }))}
      value={selectedModel && getModelKey(selectedModel)}
      onChange={selectModel}
      isLoading={isLoading}
      error={models?.length === 0 ? t('model.none', { name: serverName }) : undefined}
    />
  );
}
