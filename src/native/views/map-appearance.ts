import { Platform } from 'react-native';
import type { MapStyleElement, MapViewProps } from 'react-native-maps';
import type { MapColors, Theme } from '../../themes/tokens';

/** A quiet base map, so that routes and markers stand out. */
export function getMapAppearance({ scheme, mapColors }: Theme): MapViewProps {
  return Platform.OS === 'android'
    ? {
        // Google Maps reads this only at creation, so the style sets every colour.
        userInterfaceStyle: 'light',
        customMapStyle: buildGoogleMapStyle(mapColors),
      }
    : {
        // Apple Maps accepts no colours.
        userInterfaceStyle: scheme,
        mapType: 'mutedStandard',
        showsPointsOfInterests: false,
      };
}

function buildGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    buildColorRule('all', 'geometry', colors.land),
    buildColorRule('all', 'labels.text.fill', colors.label),
    buildColorRule('all', 'labels.text.stroke', colors.land),
    buildColorRule('administrative', 'geometry.stroke', colors.label),
    buildColorRule('poi.park', 'geometry', colors.park),
    buildColorRule('road', 'geometry', colors.roadMinor),
    buildColorRule('road.arterial', 'geometry', colors.roadMajor),
    buildColorRule('road.highway', 'geometry', colors.roadMajor),
    buildColorRule('water', 'geometry', colors.water),
    buildHiddenRule('all', 'labels.icon'),
    buildHiddenRule('administrative.land_parcel', 'all'),
    buildHiddenRule('poi', 'labels'),
    buildHiddenRule('transit', 'all'),
  ];
}

function buildColorRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function buildHiddenRule(
  featureType: string,
  elementType: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}
