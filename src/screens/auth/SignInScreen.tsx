import { zodResolver } from '@hookform/resolvers/zod';
import Ticket from 'lucide-react-native/icons/ticket';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { signInSchema } from '../../../domain/api/requests';
import { DomainError } from '../../../domain/errors';
import { Logo } from '../../components/brand/Logo';
import { MapArtwork } from '../../components/brand/MapArtwork';
import { PillButton } from '../../components/buttons/PillButton';
import { isConnectionReason } from '../../services/firebase/connection-reason';
import { InlineError } from '../../components/feedback/InlineError';
import {
  EMAIL_FIELD,
  NEXT_KEY,
  PASSWORD_FIELD,
} from '../../components/forms/field-presets';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Column, Row } from '../../components/layout/Stack';
import { Divider } from '../../components/lists/Divider';
import { Typography } from '../../components/text/Typography';
import type { StackScreenProps } from '../../navigation/route-params';
import { useSignInMutation } from '../../redux/endpoints/account-endpoints';
import { useStoreSelector } from '../../redux/store-hooks';
import { toFailure } from '../../services/firebase/failures';
import { SPACING } from '../../themes/tokens';

const HERO_HEIGHT_RATIO = 0.26;

function SignInHero(): JSX.Element {
  const { t } = useTranslation('auth');
  const height = Math.round(useWindowDimensions().height * HERO_HEIGHT_RATIO);
  return (
    <View>
      <MapArtwork height={height} fadeHeight={Math.round(height * 0.6)} />
      <Row gap="lg" style={styles.brand}>
        <Logo size={60} />
        <Typography variant="display">{t('productName')}</Typography>
      </Row>
    </View>
  );
}

export function SignInScreen({
  navigation,
}: StackScreenProps<'SignIn'>): JSX.Element {
  const { t } = useTranslation(['auth', 'common']);
  const [signIn] = useSignInMutation();
  const signOutFailure = useStoreSelector(({ services: { session } }) =>
    session.status === 'signedOut' ? session.failure : null,
  );
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submit, isSubmitting, formError } = useFormSubmit(
    form,
    async credentials => {
      const { error } = await signIn(credentials);
      if (error !== undefined) {
        const { reason } = toFailure(error);
        throw new DomainError(
          reason,
          reason === 'wrongCredentials' ? 'password' : undefined,
        );
      }
    },
  );
  const hasTried = form.formState.isSubmitted || isSubmitting;

  return (
    <ScrollScreen hero={<SignInHero />} contentStyle={styles.content}>
      <Column gap="xs">
        <Typography role="heading" variant="title">
          {t('signIn.title')}
        </Typography>
        <Typography color="textSecondary">{t('signIn.subtitle')}</Typography>
      </Column>
      <Column>
        <FormTextField
          {...EMAIL_FIELD}
          {...NEXT_KEY}
          control={form.control}
          name="email"
          label={t('email')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...PASSWORD_FIELD}
          control={form.control}
          name="password"
          label={t('password')}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <InlineError error={hasTried ? formError : signOutFailure} />
      </Column>
      <Column gap="sm">
        <PillButton
          label={t(
            isConnectionReason(formError) ? 'common:retry' : 'signIn.submit',
          )}
          isLoading={isSubmitting}
          onPress={submit}
        />
        <PillButton
          variant="link"
          label={t('signIn.forgotPassword')}
          onPress={() =>
            navigation.navigate('PasswordRecovery', {
              email: form.getValues('email'),
            })
          }
        />
      </Column>
      <Column gap="sm" style={styles.newcomers}>
        <Row style={styles.separator}>
          <View style={styles.rule}>
            <Divider />
          </View>
          <Typography variant="secondary" color="textSecondary">
            {t('signIn.newcomers')}
          </Typography>
          <View style={styles.rule}>
            <Divider />
          </View>
        </Row>
        <PillButton
          variant="secondary"
          icon={Ticket}
          label={t('join.title')}
          onPress={() => navigation.navigate('Join')}
        />
        <PillButton
          variant="link"
          label={t('create.title')}
          onPress={() => navigation.navigate('CreateOrganisation')}
        />
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: SPACING.sm,
  },
  content: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
  newcomers: { marginTop: 'auto' },
  separator: { marginBottom: SPACING.sm },
  rule: { flex: 1 },
});
