import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseTown } from './town';

export const town = parseTown(
  readFileSync(path.join(__dirname, 'demo-town.geojson'), 'utf8'),
);
