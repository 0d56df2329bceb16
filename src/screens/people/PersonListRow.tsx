import type { JSX, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { SPACING } from '../../themes/tokens';

/** Below this width in points at the current text size, the badge goes under the name. */
const MIN_WIDTH_FOR_TRAILING_BADGE = 360;

interface PersonListRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  badge: ReactNode;
  onPress: () => void;
}

/** A row of the People lists: a member or a consent record. */
export function PersonListRow({
  leading,
  title,
  subtitle,
  badge,
  onPress,
}: PersonListRowProps): JSX.Element {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_BADGE;
  return (
    <Touchable onPress={onPress}>
      <Row style={styles.row}>
        {leading}
        <View style={styles.text}>
          <Typography weight="bold" numberOfLines={2}>
            {title}
          </Typography>
          <Typography
            variant="secondary"
            color="textSecondary"
            numberOfLines={2}
          >
            {subtitle}
          </Typography>
          {isNarrow && badge && <Row style={styles.badgeLine}>{badge}</Row>}
        </View>
        {!isNarrow && badge}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  text: { flex: 1 },
  badgeLine: { paddingTop: SPACING.xs },
});
