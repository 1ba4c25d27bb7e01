import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@constants/theme';

import { AppText } from '../AppText';
import { StackScreen } from './StackScreen';

export interface ProseSection {
  heading: string;
  paragraphs: readonly string[];
}

interface ProseScreenProps {
  title: string;
  introduction?: string;
  sections: readonly ProseSection[];
  /** Follows the last section. */
  children?: ReactNode;
}

export function ProseScreen({ title, introduction, sections, children }: ProseScreenProps) {
  return (
    <StackScreen title={title}>
      {introduction ? <AppText>{introduction}</AppText> : null}
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="cardTitle">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} tone="supporting" selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
      {children}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingVertical: spacing.xs } });
