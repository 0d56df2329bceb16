import type { LucideIcon } from 'lucide-react-native';
import type { JSX, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../themes/tokens';
import { IconCircle } from '../badges/IconCircle';
import { Card } from '../cards/Card';
import { Row } from '../layout/Stack';
import { TextBlock } from '../text/TextBlock';

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons below the text. */
  children?: ReactNode;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  children,
}: BannerProps): JSX.Element {
  return (
    <Card role="alert" tone={tone}>
      <Row style={styles.row}>
        <IconCircle icon={icon} tone={tone} isSolid={tone !== 'neutral'} />
        <TextBlock variant="heading" title={title} subtitle={message} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
