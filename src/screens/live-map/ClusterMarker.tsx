import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { getDistanceM } from '../../../domain/geo/coordinate';
import type { Cluster } from '../../../domain/live/clusters';
import type { Geofence } from '../../../domain/schemas/geofence';
import { Typography } from '../../components/text/Typography';
import { LIVE_STATE_TONES } from '../../themes/status-tones';
import { RADII, SIZES } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { LabelledMarker } from './LabelledMarker';

interface ClusterMarkerProps {
  cluster: Cluster;
  /** The one that contains the cluster gives it its label. */
  geofences: readonly Geofence[];
  onPress: (cluster: Cluster) => void;
}

/** Every layout builds new clusters, but a cluster follows from its people. */
function arePropsEqual(
  previous: ClusterMarkerProps,
  next: ClusterMarkerProps,
): boolean {
  return (
    previous.geofences === next.geofences &&
    previous.onPress === next.onPress &&
    shallowEqual(previous.cluster.people, next.cluster.people)
  );
}

export const ClusterMarker = memo(function ClusterMarker({
  cluster,
  geofences,
  onPress,
}: ClusterMarkerProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const { colors, tones } = useTheme();
  const { people, state } = cluster;
  const { fill } = tones[LIVE_STATE_TONES[state]];
  const site = geofences.find(geofence =>
    people.every(
      ({ position }) => getDistanceM(position, geofence) <= geofence.radiusM,
    ),
  );

  return (
    <LabelledMarker
      coordinate={cluster}
      label={site?.name}
      appearanceKey={`${people.length}:${state}`}
      zIndex={3}
      accessibilityLabel={t('cluster', { count: people.length })}
      onPress={() => onPress(cluster)}
    >
      <View
        style={[
          styles.ring,
          { borderColor: fill, backgroundColor: colors.background },
        ]}
      >
        <View style={[styles.face, { backgroundColor: fill }]}>
          <Typography
            variant="secondary"
            weight="bold"
            color="onAccent"
            allowFontScaling={false}
          >
            {people.length}
          </Typography>
        </View>
      </View>
    </LabelledMarker>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
