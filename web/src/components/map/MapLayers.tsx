import type { GeoJSON } from 'geojson';
import type {
  CircleLayerSpecification,
  GeoJSONSource,
  FillLayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useId } from 'react';
import { useMapState } from './map-context';

export type MapLayer =
  | Omit<CircleLayerSpecification, 'id' | 'source'>
  | Omit<LineLayerSpecification, 'id' | 'source'>
  | Omit<FillLayerSpecification, 'id' | 'source'>;

interface MapLayersProps {
  /** Memoise it: every new value is sent to the map's worker. */
  data: GeoJSON;
  /** Bottom first. Memoise it: a new value replaces the layers. */
  layers: MapLayer[];
}

export function MapLayers({ data, layers }: MapLayersProps): null {
  const { map, isStyleLoaded } = useMapState();
  const source = useId();
  const addSource = useEffectEvent(() =>
    map.addSource(source, { type: 'geojson', data }),
  );

  useEffect(() => {
    if (!isStyleLoaded) {
      return;
    }
    const identifiedLayers = layers.map((layer, index) => ({
      ...layer,
      id: `${source}${index}`,
      source,
    }));
    addSource();
    identifiedLayers.forEach(layer => map.addLayer(layer));
    return () => {
      // A removed map or a replaced style has dropped the source already.
      if (map.getSource(source) !== undefined) {
        identifiedLayers.forEach(({ id }) => map.removeLayer(id));
        map.removeSource(source);
      }
    };
  }, [map, isStyleLoaded, source, layers]);

  useEffect(() => {
    void map.getSource<GeoJSONSource>(source)?.setData(data);
  }, [map, source, data]);

  return null;
}
