import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TranslationNotice } from '@/components/content/TranslationNotice';
import { Card, ListRow, SectionTitle, Text } from '@/components/ui';
import { type Deal, formatWeekdays } from '@/domain/deal';
import { selectTranslation } from '@/domain/translatedText';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { DealBadge } from './DealBadge';
import { DealImage } from './DealImage';
import { DealStatusText } from './DealStatusText';

interface DealDetailsProps {
  deal: Deal;
}

export function DealDetails({ deal }: DealDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear, formatWeekday } = useFormatters();
  const language = useLanguage();
  const today = useToday();
  const title = selectTranslation(deal.title, language);
  const terms = selectTranslation(deal.terms, language);
  const termLines = terms.text.split('\n').filter((line) => line.trim() !== '');
  const dateRange = t('deals.dateRange', {
    from: formatDateWithYear(deal.validFrom),
    to: formatDateWithYear(deal.validTo),
  });

  return (
    <>
      <DealImage deal={deal} size="hero" />
      <View style={styles.summary}>
        <DealBadge deal={deal} />
        <DealStatusText deal={deal} today={today} />
      </View>
      <Text role="heading" variant="title" font="bold" language={title.language} selectable>
        {title.text}
      </Text>
      <TranslationNotice translations={[terms, title]} />
      <Card isList>
        <ListRow
          icon="storefront-outline"
          tone="accent"
          title={deal.merchant}
          subtitle={
            deal.merchantChineseName ? (
              <Text language="zh-Hant">{deal.merchantChineseName}</Text>
            ) : (
              t('deals.merchant')
            )
          }
        />
        <ListRow
          icon="calendar-outline"
          tone="info"
          title={dateRange}
          subtitle={t('deals.validDates')}
        />
        {deal.weekdays.length > 0 && (
          <ListRow
            icon="time-outline"
            tone="prize"
            title={formatWeekdays(deal.weekdays, formatWeekday)}
            subtitle={t('deals.weekdays')}
          />
        )}
      </Card>
      {termLines.length > 0 && (
        <>
          <SectionTitle>{t('deals.terms')}</SectionTitle>
          <Card>
            {termLines.map((line, lineIndex) => (
              <Text key={lineIndex} language={terms.language} selectable>
                {line}
              </Text>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
    paddingTop: spacing.tiny,
  },
});
