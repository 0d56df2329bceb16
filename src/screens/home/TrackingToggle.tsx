import { useNavigation } from '@react-navigation/native';
import Power from 'lucide-react-native/icons/power';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { useToast } from '../../hooks/use-toast';
import { Typography } from '../../components/text/Typography';
import { useRuntime } from '../../hooks/use-runtime';
import { useTracking } from '../../hooks/use-tracking';
import { RADII, SIZES, SPACING } from '../../themes/tokens';
import { useTheme } from '../../themes/use-theme';
import { useConsentPrompt } from '../consent/use-consent-prompt';

const APPEARANCES = {
  on: { ring: 'accent', face: 'accent', content: 'onAccent' },
  off: { ring: 'accent', face: 'surfaceRaised', content: 'textPrimary' },
  blocked: { ring: 'track', face: 'surfaceRaised', content: 'textSecondary' },
} as const;

export function TrackingToggle(): JSX.Element {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { tracking } = useRuntime();
  const { isToggleOn, blocker, sync } = useTracking();
  const { showPrompt } = useConsentPrompt();
  const { showToast, showError } = useToast();
  const isBlocked = blocker !== null || sync.isQueueFull;
  const isUnavailable = isBlocked && !isToggleOn;
  const position = isToggleOn ? 'on' : 'off';
  const { ring, face, content } = APPEARANCES[isBlocked ? 'blocked' : position];

  // An unavailable toggle stays pressable, so that it can lead to the fix.
  function handlePress(): void {
    if (!isUnavailable) {
      tracking.setToggle(!isToggleOn).catch(showError);
    } else if (blocker === 'consent') {
      showToast(t('toggle.needsConsent'), 'warning');
      showPrompt();
    } else if (blocker === null) {
      showToast(t('toggle.queueFull'), 'warning');
    } else {
      navigation.navigate('TrackingHealth');
    }
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isToggleOn}
      aria-label={t(isUnavailable ? 'toggle.unavailableLabel' : 'toggle.label')}
      onPress={handlePress}
      style={[
        styles.ring,
        { borderColor: colors[ring], backgroundColor: colors.background },
      ]}
    >
      <View style={[styles.face, { backgroundColor: colors[face] }]}>
        <Power size={28} strokeWidth={2.2} color={colors[content]} />
        <Typography weight="bold" color={content} allowFontScaling={false}>
          {t(`toggle.${position}`)}
        </Typography>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZES.toggle,
    height: SIZES.toggle,
    padding: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
