import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { CONTENT_COLUMN, SPACING } from '../../context/theme';

/** A section title in the content column, for content that is wider than the column. */
export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="sectionTitle" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { ...CONTENT_COLUMN, marginTop: SPACING.xl, marginBottom: SPACING.md },
});
