import { Fragment, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatInviteCode,
  INVITE_CODE_LENGTH,
} from '../../../domain/schemas/invite';
import { RADII } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Row } from '../layout/Stack';
import { Typography } from '../text/Typography';

interface InviteCodeCellsProps {
  code: string;
  activeIndex?: number;
  hasError?: boolean;
}

export function InviteCodeCells({
  code,
  activeIndex,
  hasError = false,
}: InviteCodeCellsProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <Row accessible role="img" aria-label={formatInviteCode(code)} gap="xs">
      {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
        <Fragment key={index}>
          {index === INVITE_CODE_LENGTH / 2 && (
            <View
              style={[styles.dash, { backgroundColor: colors.textSecondary }]}
            />
          )}
          <View
            style={[
              styles.cell,
              { backgroundColor: colors.surfaceRaised },
              hasError && { borderColor: colors.danger },
              index === activeIndex &&
                !hasError && { borderColor: colors.accentText },
            ]}
          >
            <Typography
              variant="display"
              allowFontScaling={false}
              style={styles.character}
            >
              {code[index]}
            </Typography>
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.input,
  },
  character: { fontSize: 24 },
  dash: { width: 10, height: 2, marginHorizontal: 2 },
});
