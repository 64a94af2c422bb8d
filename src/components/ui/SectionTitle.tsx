import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface SectionTitleProps {
  children: string;
}

export function SectionTitle({ children }: SectionTitleProps): ReactElement {
  return (
    <Text role="heading" variant="subtitle" font="bold" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.tiny },
});
