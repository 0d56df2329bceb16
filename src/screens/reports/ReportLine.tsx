import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Stack';
import { TextBlock } from '../../components/text/TextBlock';
import {
  COMPACT_FONT_SCALE,
  Typography,
} from '../../components/text/Typography';
import { SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

interface ReportLineProps {
  dateText?: string;
  title: string;
  subtitle?: string;
  /** Stands below the columns, across the whole line. */
  note?: string;
  /** Without it, the line is the table's heading. */
  onPress?: () => void;
  children: ReactNode;
}

/** The columns that every report's table shares. */
export function ReportLine({
  dateText,
  title,
  subtitle,
  note,
  onPress,
  children,
}: ReportLineProps): JSX.Element {
  const { colors } = useTheme();
  const isHeading = onPress === undefined;
  const content = (
    <View style={[styles.line, { borderColor: colors.border }]}>
      <Row gap="sm">
        {dateText !== undefined && (
          <Typography
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.date}
          >
            {dateText}
          </Typography>
        )}
        <TextBlock
          title={title}
          subtitle={subtitle}
          variant={isHeading ? 'secondary' : 'body'}
          weight={isHeading ? 'regular' : 'medium'}
          color={isHeading ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
        />
        <View style={styles.value}>{children}</View>
      </Row>
      {note !== undefined && (
        <Typography variant="caption" color="textSecondary" align="right">
          {note}
        </Typography>
      )}
    </View>
  );
  return isHeading ? (
    content
  ) : (
    <Touchable onPress={onPress}>{content}</Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  date: { width: 60 },
  value: { alignItems: 'flex-end' },
});
