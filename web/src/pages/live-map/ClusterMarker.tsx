import { Menu, UnstyledButton } from '@mantine/core';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getExpansionBounds,
  type Cluster,
} from '../../../../domain/live/clusters';
import { LIVE_STATE_TONES } from '../../../../src/themes/status-tones';
import { fitBounds } from '../../components/map/camera';
import { useMapState } from '../../components/map/map-context';
import { MapMarker } from '../../components/map/MapMarker';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import classes from './LiveMap.module.css';

interface ClusterMarkerProps {
  cluster: Cluster;
  zoom: number;
  onSelect: (userId: string) => void;
}

/** A click zooms in, or lists the people when zooming would not separate them. */
export function ClusterMarker({
  cluster,
  zoom,
  onSelect,
}: ClusterMarkerProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const { map } = useMapState();
  const [isListOpen, setIsListOpen] = useState(false);
  const { people, state } = cluster;

  function openCluster(): void {
    const bounds = getExpansionBounds(cluster, zoom);
    if (bounds === null) {
      setIsListOpen(true);
    } else {
      fitBounds(map, bounds);
    }
  }

  return (
    <MapMarker coordinate={cluster} zIndex={2}>
      <Menu
        position="right"
        opened={isListOpen}
        onChange={isOpen => (isOpen ? openCluster() : setIsListOpen(false))}
      >
        <Menu.Target>
          <UnstyledButton
            className={classes.cluster}
            style={{ '--fill': `var(--tone-${LIVE_STATE_TONES[state]}-fill)` }}
            aria-label={t('cluster', { count: people.length })}
          >
            {people.length}
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown className={classes.clusterList}>
          {isListOpen &&
            people.map(({ user, ...person }) => (
              <Menu.Item
                key={user.id}
                leftSection={
                  <PersonAvatar
                    name={user.name}
                    state={person.state}
                    size={30}
                  />
                }
                onClick={() => onSelect(user.id)}
              >
                {user.name}
              </Menu.Item>
            ))}
        </Menu.Dropdown>
      </Menu>
    </MapMarker>
  );
}
