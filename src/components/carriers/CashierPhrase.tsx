import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { colors } from '@/theme';

const CHINESE_PHRASE = '我要用載具';
const PINYIN_PHRASE = 'Wǒ yào yòng zàijù';

export function CashierPhrase(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Text variant="caption" color="onPaperMuted">
        {t('carriers.barcode.phraseHint')}
      </Text>
      <Text variant="display" font="bold" color="onPaper" language="zh-Hant">
        {CHINESE_PHRASE}
      </Text>
      <Text font="bold" color="onPaper" language="en">
        {PINYIN_PHRASE}
      </Text>
      <Text variant="caption" color="onPaperMuted">
        {t('carriers.barcode.phraseMeaning')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, backgroundColor: colors.paperRaised },
});
