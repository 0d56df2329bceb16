import type { LatLng, Region } from 'react-native-maps';
import type { Coordinate } from '../../../domain/geo/coordinate';
import type { MapViewport } from '../../components/maps/map-views';

const TILE_SIZE = 256;
const FULL_CIRCLE_DEG = 360;

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

/** `width` is that of the area which `region` fills, in points. */
export function toViewport(region: Region, width: number): MapViewport {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android's delta is negative in a view across the antimeridian.
  const longitudeSpan =
    longitudeDelta > 0 ? longitudeDelta : longitudeDelta + FULL_CIRCLE_DEG;
  return {
    bounds: {
      south: latitude - latitudeDelta / 2,
      west: longitude - longitudeSpan / 2,
      north: latitude + latitudeDelta / 2,
      east: longitude + longitudeSpan / 2,
    },
    zoom: Math.log2((FULL_CIRCLE_DEG * width) / (TILE_SIZE * longitudeSpan)),
  };
}
