import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

interface TextCardProps {
  title: string;
  text: string;
  /** Follows the text. */
  children?: ReactNode;
}

/** A labelled paragraph that the user can select. */
export function TextCard({ title, text, children }: TextCardProps) {
  return (
    <Card>
      <View style={styles.paragraph}>
        <AppText role="heading" variant="sectionLabel" tone="tertiary">
          {title}
        </AppText>
        <AppText selectable>{text}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ paragraph: { gap: 6 } });
