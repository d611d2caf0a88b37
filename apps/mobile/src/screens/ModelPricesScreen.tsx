import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModelPriceRow } from '../components/autonomy/ModelPriceRow';
import { ModelPriceSheet } from '../components/autonomy/ModelPriceSheet';
import { CompactHeader } from '../components/layout/CompactHeader';
import { QueryContent } from '../components/layout/QueryContent';
import { ScrollScreen } from '../components/layout/ScrollScreen';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ListGroup } from '../components/ui/ListGroup';
import { Section } from '../components/ui/Section';
import { useServerQuery } from '../hooks/use-server-query';
import { useServer } from '../hooks/use-servers';
import type { RootStackParamList } from '../navigation/routes';

/** Models without a price are found in the usage records of this period. */
const USAGE_DAY_COUNT = 30;

export function ModelPricesScreen({ route }: NativeStackScreenProps<RootStackParamList, 'ModelPrices'>) {
  const { t } = useTranslation('autonomy');
  const { serverId } = route.params;
  const server = useServer(serverId);
  const usageQuery = useServerQuery(serverId, 'getUsage', { query: { days: USAGE_DAY_COUNT } });
  // An empty string adds a price for a new model.
  const [editedModel, setEditedModel] = useState<string | null>(null);
  const findPrice = (model: string) => usageQuery.data?.prices.find((price) => price.model === model);

  return (
    <ScrollScreen
      header={<CompactHeader title={t('prices.title')} subtitle={server?.name} />}
      footer={
        usageQuery.data && (
          <Button
            variant="secondary"
            icon={Plus}
            label={t('prices.add')}
            onPress={() => setEditedModel('')}
          />
        )
      }
    >
      <QueryContent query={usageQuery}>
        {({ prices, records }) => {
          const models = [...new Set([...prices, ...records].map(({ model }) => model))].sort();
          return models.length > 0 ? (
            <Section hint={t('prices.hint')}>
              <ListGroup>
                {models.map((model) => (
                  <ModelPriceRow
                    key={model}
                    model={model}
                    price={findPrice(model)}
                    onPress={() => setEditedModel(model)}
                  />
                ))}
              </ListGroup>
            </Section>
          ) : (
            <EmptyState artwork="chart" title={t('prices.emptyTitle')} message={t('prices.emptyMessage')} />
          );
        }}
      </QueryContent>
      {editedModel !== null && (
        <ModelPriceSheet
          serverId={serverId}
          model={editedModel}
          price={findPrice(editedModel)}
          onClosed={() => setEditedModel(null)}
        />
      )}
    </ScrollScreen>
  );
}
