import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, SectionTitle } from '@/components/ui';
import { CLAIM_PHRASE, listClaimVenues } from '@/domain/claim';
import type { Win } from '@/domain/invoiceResult';

type Step = ComponentProps<typeof ListRow> & { title: string };

/** The steps to claim one win: they depend on its amount and on whether it has a paper receipt. */
export function ClaimSteps({ invoice: { isCloudInvoice }, result }: Win): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [venue = 'bank'] = listClaimVenues(result.amountTwd);

  const cloudSteps: Step[] = [
    {
      icon: 'card-outline',
      title: t('claim.steps.checkTransfer'),
      subtitle: t('claim.steps.checkTransferHint'),
    },
    { icon: 'print-outline', title: t('claim.steps.print'), subtitle: t('claim.steps.printHint') },
  ];
  const counterSteps: Step[] = [
    {
      icon: 'id-card-outline',
      title: t('claim.steps.bringId'),
      subtitle: t(isCloudInvoice ? 'claim.steps.bringPrintout' : 'claim.steps.bringReceipt'),
    },
    venue === 'store'
      ? {
          icon: 'storefront-outline',
          title: t('claim.steps.goTo.store'),
          subtitle: t('claim.steps.findStore'),
          onPress: () =>
            navigation.navigate(
              'Tabs',
              { screen: 'Map', params: { category: 'store' } },
              { pop: true },
            ),
        }
      : {
          icon: 'business-outline',
          title: t(`claim.steps.goTo.${venue}`),
          subtitle: t('claim.venueNames.bank'),
        },
    {
      icon: 'chatbubble-ellipses-outline',
      title: t('claim.steps.showPhrase', { phrase: CLAIM_PHRASE.text }),
      subtitle: t('claim.phraseMeaning'),
      onPress: () => navigation.navigate('ClaimPhrase'),
    },
  ];
  const steps = isCloudInvoice ? [...cloudSteps, ...counterSteps] : counterSteps;

  return (
    <>
      <SectionTitle>
        {t(isCloudInvoice ? 'claim.cloudStepsTitle' : 'claim.paperStepsTitle')}
      </SectionTitle>
      <Card isList>
        {steps.map((step, index) => (
          <ListRow key={step.icon} {...step} tone="accent" title={`${index + 1}. ${step.title}`} />
        ))}
      </Card>
    </>
  );
}
