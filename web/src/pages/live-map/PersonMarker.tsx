import { UnstyledButton } from '@mantine/core';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../../../domain/first-name';
import type { LocatedPerson } from '../../../../domain/live/live-person';
import { MapMarker } from '../../components/map/MapMarker';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import classes from './LiveMap.module.css';

interface PersonMarkerProps {
  person: LocatedPerson;
  isSelected: boolean;
  onSelect: (userId: string) => void;
}

export function PersonMarker({
  person: { user, state, activity, position },
  isSelected,
  onSelect,
}: PersonMarkerProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  return (
    <MapMarker coordinate={position} zIndex={isSelected ? 3 : 1}>
      <div className={classes.person} data-selected={isSelected}>
        <PersonAvatar name={user.name} state={state} size={40} />
        <span aria-hidden className={classes.name}>
          {getFirstName(user.name)}
        </span>
        <UnstyledButton
          className={classes.personButton}
          aria-label={t('marker', {
            name: user.name,
            activity: t(`activity.${activity}`),
          })}
          aria-pressed={isSelected}
          onClick={() => onSelect(user.id)}
        />
      </div>
    </MapMarker>
  );
}
