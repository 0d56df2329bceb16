import geojson from './demo-town.geojson?raw';
import { parseTown } from './town';

export const town = parseTown(geojson);
