import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BrandHeader from './BrandHeader';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import { useServices } from '../../contexts/ServicesContext';
import SignInForm from '../../forms/SignInForm';
import { useSignIn } from '../../hooks/auth';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { spacing } from '../../theme/metrics';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { SignInFooter } = useServices();
  const insets = useSafeAreaInsets();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submit = useFormSubmit(form, useSignIn());
  return (
    <Screen>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <BrandHeader />
        <Stack style={styles.content}>
          <Card style={styles.card}>
            <AppText role="heading" variant="heading">
              {t('auth.signIn')}
            </AppText>
            <SignInForm form={form} submit={submit} />
            <Button
              variant="link"
              label={t('auth.forgotPassword')}
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: form.getValues('email') })
              }
            />
          </Card>
          <Button
            variant="secondary"
            label={t('auth.openRegistration')}
            onPress={() => navigation.navigate('Registration')}
          />
          <Button
            variant="link"
            label={t('auth.openInvitation')}
            onPress={() => navigation.navigate('AcceptInvitation')}
          />
          {SignInFooter && <SignInFooter />}
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  card: { padding: spacing.xl },
});
