import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import artwork from '../../assets/map-artwork.json';
import { useTheme } from '../../themes/use-theme';
import { EdgeFade } from '../layout/EdgeFade';

const TOP_FADE_HEIGHT = 64;

interface MapArtworkProps {
  height: number;
  /** How much of the lower edge fades into the background. */
  fadeHeight: number;
  /** SVG elements, in the artwork's 390 by 260 coordinates. */
  children?: ReactNode;
}

/** A drawing of a made-up town. It needs no map service and shows nobody's location. */
export function MapArtwork({
  height,
  fadeHeight,
  children,
}: MapArtworkProps): JSX.Element {
  const { mapColors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.artwork, { height, backgroundColor: mapColors.land }]}
    >
      <Svg
        width="100%"
        height={height}
        viewBox="0 0 390 260"
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={artwork.parks} fill={mapColors.park} />
        <Path d={artwork.water} fill={mapColors.water} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={artwork.minorRoads}
            stroke={mapColors.roadMinor}
            strokeWidth={1.2}
          />
          <Path
            d={artwork.secondaryRoads}
            stroke={mapColors.roadMinor}
            strokeWidth={2.5}
          />
          <Path
            d={artwork.majorRoads}
            stroke={mapColors.roadMajor}
            strokeWidth={4}
          />
        </G>
        {children}
      </Svg>
      <EdgeFade edge="top" height={TOP_FADE_HEIGHT} />
      <EdgeFade edge="bottom" height={fadeHeight} />
    </View>
  );
}

const styles = StyleSheet.create({ artwork: { overflow: 'hidden' } });
