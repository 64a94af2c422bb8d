import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, ListRow, Sheet, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { type Carrier, MAX_CARRIER_COUNT } from '@/domain/carrier';
import { useSuccessToast } from '@/hooks/useSuccessToast';

interface CarrierChoiceSheetProps {
  carriers: Carrier[];
}

/** Every carrier starts selected, so none is discarded without the user's own tap. */
export function CarrierChoiceSheet({ carriers }: CarrierChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { cancelCarrierChoice, mergeCloudCopy } = useServices();
  const toastOnSuccess = useSuccessToast();
  const [discarded, setDiscarded] = useState<Carrier[]>([]);
  const selectedCount = carriers.length - discarded.length;
  const isAboveLimit = selectedCount > MAX_CARRIER_COUNT;

  function toggleCarrier(carrier: Carrier): void {
    setDiscarded((current) =>
      current.includes(carrier)
        ? current.filter((item) => item !== carrier)
        : [...current, carrier],
    );
  }

  const footer = (
    <>
      <Text aria-live="polite" font="bold" color={isAboveLimit ? 'error' : 'text'} align="center">
        {t('restore.carrierChoice.selected', { selectedCount, maxCount: MAX_CARRIER_COUNT })}
      </Text>
      <Button
        label={t('restore.carrierChoice.confirm')}
        isDisabled={isAboveLimit}
        onPress={() => toastOnSuccess(mergeCloudCopy(discarded), t('restore.done'))}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={cancelCarrierChoice} />
    </>
  );

  return (
    <Sheet
      isVisible
      footer={footer}
      title={t('restore.carrierChoice.title')}
      onClose={cancelCarrierChoice}
    >
      <Text color="textMuted">
        {t('restore.carrierChoice.message', { maxCount: MAX_CARRIER_COUNT })}
      </Text>
      <View>
        {carriers.map((carrier) => (
          <ListRow
            key={carrier.id}
            role="checkbox"
            aria-checked={!discarded.includes(carrier)}
            title={carrier.label}
            subtitle={<Text font="mono">{carrier.code}</Text>}
            trailing={
              discarded.includes(carrier) ? (
                <Icon name="square-outline" color="textMuted" />
              ) : (
                <Icon name="checkbox" color="accent" />
              )
            }
            onPress={() => toggleCarrier(carrier)}
          />
        ))}
      </View>
    </Sheet>
  );
}
