import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { REPORT_TYPES, type ReportType } from '../../../domain/reports/report';
import { Touchable } from '../../components/buttons/Touchable';
import { Typography } from '../../components/text/Typography';
import { SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';

interface ReportTypeTabsProps {
  value: ReportType;
  onChange: (type: ReportType) => void;
}

export function ReportTypeTabs({
  value,
  onChange,
}: ReportTypeTabsProps): JSX.Element {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('typeLabel')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {REPORT_TYPES.map(type => {
        const isSelected = type === value;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[
              styles.tab,
              { borderColor: isSelected ? colors.accent : colors.border },
            ]}
          >
            <Typography
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
            >
              {t(`type.${type}`)}
            </Typography>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
  },
});
