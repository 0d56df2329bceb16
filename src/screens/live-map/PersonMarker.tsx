import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../../domain/first-name';
import type { LocatedPerson } from '../../../domain/live/live-person';
import { Avatar } from '../../components/badges/Avatar';
import { LabelledMarker } from './LabelledMarker';

interface PersonMarkerProps {
  person: LocatedPerson;
  onPress: (userId: string) => void;
}

export const PersonMarker = memo(function PersonMarker({
  person,
  onPress,
}: PersonMarkerProps): JSX.Element {
  const { t } = useTranslation('liveMap');
  const { user, state, activity, position } = person;
  return (
    <LabelledMarker
      coordinate={position}
      label={getFirstName(user.name)}
      appearanceKey={`${user.name}:${state}`}
      zIndex={state === 'off' ? 1 : 2}
      accessibilityLabel={t('marker', {
        name: user.name,
        activity: t(`activity.${activity}`),
      })}
      onPress={() => onPress(user.id)}
    >
      <Avatar isOnMap name={user.name} status={state} />
    </LabelledMarker>
  );
});
