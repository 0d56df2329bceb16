import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type JSX } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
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
  const text =
    error === undefined || error === null ? null : getErrorText(error);

  // iOS has no live regions, and the `alert` role alone is silent there.
  useEffect(() => {
    if (text !== null) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  if (text === null) {
    return null;
  }
  return (
    <Row role="alert" gap="sm">
      <CircleAlert size={16} color={colors.danger} />
      <Typography variant="secondary" color="danger" style={styles.text}>
        {text}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
