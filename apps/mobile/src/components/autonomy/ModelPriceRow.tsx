import type { ModelPrice } from '@pennant/shared';
import { useTranslation } from 'react-i18next';

import { formatUsd } from '../../locales/format';
import { ListRow } from '../ui/ListRow';
import { StatusChip } from '../ui/StatusChip';

interface ModelPriceRowProps {
  model: string;
  price: ModelPrice | undefined;
  onPress: () => void;
}

export function ModelPriceRow({ model, price, onPress }: ModelPriceRowProps) {
  const { t } = useTranslation('autonomy');
  const rowProps = { title: model, titleVariant: 'bodyStrong', hasChevron: true, onPress } as const;

  if (!price) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('prices.missingSummary')}
        value={<StatusChip tone="warning" shape="triangle" label={t('prices.missing')} />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t('prices.summary', { input: formatUsd(price.inputUsd), output: formatUsd(price.outputUsd) })}
      value={price.source === 'user' && <StatusChip tone="primary" label={t('prices.custom')} />}
    />
  );
}
