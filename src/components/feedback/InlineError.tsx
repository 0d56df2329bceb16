import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useErrorText } from '../../hooks/use-error-text';
import { useTheme } from '../../themes/use-theme';
import { Row } from '../layout/Stack';
import { Typography } from '../text/Typography';

interface InlineErrorProps {
  /** An `ErrorReason`, a `Failure` or a thrown value. Nothing is shown without one. */
  error: unknown;
}

export function InlineError({ error }: InlineErrorProps): JSX.Element | null {
  const { colors } = useTheme();
  const getErrorText = useErrorText();
  if (error === undefined || error === null) {
    return null;
  }
  return (
    <Row role="alert" aria-live="polite" gap="sm">
      <CircleAlert size={16} color={colors.danger} />
      <Typography variant="secondary" color="danger" style={styles.text}>
        {getErrorText(error)}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
