import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Correction } from '../../../domain/schemas/attendance';
import { useAttendanceText } from '../../hooks/use-attendance-text';
import { useProfile } from '../../hooks/use-profile';
import { CORRECTION_STATUS_TONES } from '../../themes/day-status';
import { Badge } from '../badges/Badge';
import { Card } from '../cards/Card';
import { Column, Row } from '../layout/Stack';
import { Typography } from '../text/Typography';
import { CorrectionDecision } from './CorrectionDecision';

interface CorrectionCardProps {
  correction: Correction;
  /** Replaces the status badge. */
  header?: ReactNode;
}

/** What was changed, why and by whom. An admin answers a pending one here. */
export function CorrectionCard({
  correction,
  header,
}: CorrectionCardProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { listChanges, listAuthorLines } = useAttendanceText();
  const isAdmin = useProfile().user.role === 'admin';
  const { status, reason, decisionNote } = correction;

  return (
    <Card>
      {header ?? (
        <Row>
          <Badge
            tone={CORRECTION_STATUS_TONES[status]}
            label={t(`correction.status.${status}`)}
          />
        </Row>
      )}
      <Column gap="xs">
        {listChanges(correction).map(({ label, from, to }) => (
          <Row key={label} isSpread isWrapping gap="xs">
            <Typography color="textSecondary">{label}</Typography>
            <Typography weight="bold">
              <Typography color="textSecondary" style={styles.replaced}>
                {from}
              </Typography>
              {`  ${to}`}
            </Typography>
          </Row>
        ))}
      </Column>
      <Typography>{`“${reason}”`}</Typography>
      <View>
        {listAuthorLines(correction).map(line => (
          <Typography key={line} variant="caption" color="textSecondary">
            {line}
          </Typography>
        ))}
      </View>
      {decisionNote !== '' && <Typography>{`“${decisionNote}”`}</Typography>}
      {isAdmin && status === 'pending' && (
        <CorrectionDecision correction={correction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  replaced: { textDecorationLine: 'line-through' },
});
