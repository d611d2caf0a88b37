import type { Session } from '@pennant/shared';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServerMutation } from '../../hooks/use-server-mutation';
import { formatUsd } from '../../locales/format';
import { showToast } from '../../stores/toast-store';
import { formatAmountInput, spendCapTextSchema } from '../autonomy/usd-amount';
import { Banner } from '../ui/Banner';
import { TextPromptSheet } from '../ui/TextPromptSheet';

interface SpendCapBannerProps {
  serverId: string;
  session: Session;
  /** Hides the banner but not its sheet. */
  isHidden: boolean;
  style: StyleProp<ViewStyle>;
}

export function SpendCapBanner({ serverId, session, isHidden, style }: SpendCapBannerProps) {
  const { t } = useTranslation('session');
  const navigation = useNavigation();
  const [suggestedCapUsd, setSuggestedCapUsd] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const capUpdate = useServerMutation(serverId, 'updateSession', {
    onSuccess: ({ spendCapUsd }) => {
      setIsSheetOpen(false);
      showToast(t('cap.raised', { cap: formatUsd(spendCapUsd ?? 0) }), 'success');
    },
  });
  const { spendUsd, unpricedModel } = session;
  const spendCapUsd = session.spendCapUsd ?? 0;
  const spend = formatUsd(spendUsd);

  function openSheet() {
    setSuggestedCapUsd(Math.ceil(Math.max(spendCapUsd * 2, spendUsd * 1.5)));
    setIsSheetOpen(true);
  }

  const bannerContent =
    unpricedModel === null
      ? {
          title: t('cap.title'),
          message: t('cap.passed', { cap: formatUsd(spendCapUsd) }),
          action: { label: t('cap.raise'), onPress: openSheet },
        }
      : {
          message: t('cap.unpriced', { model: unpricedModel }),
          action: {
            label: t('cap.setPrice'),
            onPress: () => navigation.navigate('ModelPrices', { serverId }),
          },
        };

  return (
    <>
      {session.spendCapReached && !isHidden && <Banner icon={Gauge} style={style} {...bannerContent} />}
      <TextPromptSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('cap.raiseTitle')}
        submitLabel={t('cap.submit')}
        field={{
          label: t('cap.amountLabel'),
          prefix: '$',
          inputMode: 'decimal',
          hint: t('cap.amountHint', { spend }),
        }}
        initialText={formatAmountInput(suggestedCapUsd)}
        schema={spendCapTextSchema.refine(
          (amountUsd) => amountUsd !== null && amountUsd > spendUsd,
          t('cap.tooLow', { spend }),
        )}
        onSubmit={(amountUsd) =>
          capUpdate.mutate({ params: { id: session.id }, body: { spendCapUsd: amountUsd } })
        }
        isPending={capUpdate.isPending}
        error={capUpdate.error}
      />
    </>
  );
}
