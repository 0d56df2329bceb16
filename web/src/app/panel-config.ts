import type { StyleSpecification } from 'maplibre-gl';
import type { FirebaseConfig } from '../../../src/services/firebase/firebase-client';
import type { ColorScheme } from '../../../src/themes/tokens';

/** A MapLibre style, or its URL, for each colour scheme. */
export type BaseMap = Record<ColorScheme, StyleSpecification | string>;

export interface PanelConfig {
  firebase: Omit<FirebaseConfig, 'authPersistence'>;
  /** Null draws maps on a plain background. */
  baseMap: BaseMap | null;
}

type Environment = Record<string, string | undefined>;

/** `env` holds the `VITE_` variables of `web/.env` and of the process. */
export function parsePanelConfig(env: Environment): PanelConfig {
  const lightStyleUrl = env.VITE_MAP_STYLE_URL || env.VITE_MAP_STYLE_URL_DARK;
  return {
    firebase: {
      options: {
        projectId: getRequiredValue(env, 'VITE_FIREBASE_PROJECT_ID'),
        apiKey: getRequiredValue(env, 'VITE_FIREBASE_API_KEY'),
      },
      functionsRegion: getRequiredValue(env, 'VITE_FIREBASE_FUNCTIONS_REGION'),
      emulators: null,
    },
    baseMap: lightStyleUrl
      ? {
          light: lightStyleUrl,
          dark: env.VITE_MAP_STYLE_URL_DARK || lightStyleUrl,
        }
      : null,
  };
}

function getRequiredValue(env: Environment, key: string): string {
  const value = env[key];
  if (!value) {
    throw new Error(
      `${key} is not set. Copy web/.env.example to web/.env and fill it in.`,
    );
  }
  return value;
}
