import {ScrollView, View} from 'react-native';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {spacing} from '../../app/styles/tokens';
import {createStylesHook} from '../../app/styles/useTheme';
import {AppLogo} from '../../app/ui/AppLogo';
import {AppText} from '../../app/ui/AppText';
import {Button} from '../../app/ui/Button';
import {Card} from '../../app/ui/Card';
import {adminApi} from '../api/adminApi';
import {queryClient, refreshDirectory, sessionQuery} from '../api/queryClient';
import {ControlledTextField} from '../ui/ControlledTextField';
import {ErrorBanner} from '../ui/ErrorBanner';
import {Heading} from '../ui/Heading';

type Props = {message: string};

export function LoginScreen({message}: Props) {
  const styles = useStyles();
  const {control, handleSubmit} = useForm({
    defaultValues: {email: '', password: ''},
  });
  const login = useMutation({
    mutationFn: adminApi.logIn,
    // The mutation's variables hold the password.
    gcTime: 0,
    onSuccess(moderator) {
      queryClient.setQueryData(sessionQuery.queryKey, moderator);
      refreshDirectory();
    },
  });
  const submitCredentials = () =>
    handleSubmit(credentials => login.mutate(credentials))();

  return (
    <ScrollView
      role="main"
      style={styles.screen}
      contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppLogo size={56} />
          <Heading level={1}>Back office</Heading>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        </View>
        <ControlledTextField
          control={control}
          name="email"
          rules={{required: 'Enter your e-mail address'}}
          label="E-mail"
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoFocus
          onSubmitEditing={submitCredentials}
        />
        <ControlledTextField
          control={control}
          name="password"
          rules={{required: 'Enter your password'}}
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          onSubmitEditing={submitCredentials}
        />
        <ErrorBanner title="Not logged in" error={login.error} />
        <Button
          label="Log in"
          isBusy={login.isPending}
          onPress={submitCredentials}
        />
        <AppText variant="detail" color="textSecondary" isCentered>
          For an account or a new password, ask the person who runs this server.
        </AppText>
      </Card>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  card: {width: '100%', maxWidth: 400, gap: spacing.lg, padding: spacing.xl},
  header: {alignItems: 'center', gap: spacing.sm},
}));
