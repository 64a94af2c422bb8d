import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { type CarrierImportPlan, IMPORT_GROUPS, type ImportGroup } from '@/domain/carrierImport';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, radii, spacing } from '@/theme';

/** At a font scale of 1. With larger text the tabs wrap instead of their words. */
const MIN_TAB_WIDTH = 84;

interface ImportGroupTabsProps {
  plan: CarrierImportPlan;
  value: ImportGroup;
  onChange(group: ImportGroup): void;
}

/** Shows the size of each group of `plan`, and selects the one that is listed. */
export function ImportGroupTabs({ plan, value, onChange }: ImportGroupTabsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const flexBasis = MIN_TAB_WIDTH * useWindowDimensions().fontScale;

  return (
    <View role="radiogroup" aria-label={t('carrierImport.preview.filter')} style={styles.tabs}>
      {IMPORT_GROUPS.map((group) => {
        const isSelected = group === value;
        const label = t(`carrierImport.preview.${group}`);
        const entryCount = formatNumber(plan[group].length);
        return (
          <Touchable
            key={group}
            role="radio"
            aria-label={`${label}: ${entryCount}`}
            aria-checked={isSelected}
            onPress={() => onChange(group)}
            style={[styles.tab, { flexBasis }, isSelected && styles.selectedTab]}
          >
            <Text variant="title" font="bold" color={isSelected ? 'onPaper' : 'text'}>
              {entryCount}
            </Text>
            <Text variant="caption" color={isSelected ? 'onPaper' : 'textMuted'} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.tiny,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedTab: { backgroundColor: colors.paperRaised },
});
