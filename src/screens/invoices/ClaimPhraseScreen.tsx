import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Header, Screen, Text } from '@/components/ui';
import { CLAIM_PHRASE } from '@/domain/claim';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

const LINE_HEIGHT_RATIO = 1.4;

export function ClaimPhraseScreen({ navigation }: RootScreenProps<'ClaimPhrase'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  // A Chinese character is 1 em wide, so this size spans the screen.
  const fontSize = (width - 2 * spacing.section) / CLAIM_PHRASE.text.length;

  return (
    <Screen
      background="paper"
      header={<Header title={t('claim.phraseHint')} color="onPaper" onClose={navigation.goBack} />}
    >
      {isFocused && <StatusBar style="dark" />}
      <View style={styles.phrase}>
        <Text
          font="bold"
          color="onPaper"
          language="zh-Hant"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
        >
          {CLAIM_PHRASE.text}
        </Text>
        <Text variant="title" font="bold" color="onPaper" language="en" align="center">
          {CLAIM_PHRASE.pinyin}
        </Text>
        <Text color="onPaperMuted" align="center">
          {t('claim.phraseMeaning')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  phrase: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.small },
});
