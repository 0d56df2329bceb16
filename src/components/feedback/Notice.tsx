import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Tone } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { Row } from '../layout/Stack';
import { Typography } from '../text/Typography';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
}

/** A short tinted remark inside a form, a card or a sheet. */
export function Notice({
  message,
  tone = 'neutral',
  icon: Icon = Info,
  action,
}: NoticeProps): JSX.Element {
  const { tones } = useTheme();
  return (
    <Row
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon size={18} color={tones[tone].text} />
      <Typography variant="secondary" style={styles.message}>
        {message}
      </Typography>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADII.input },
  message: { flex: 1, paddingVertical: SPACING.md },
});
