import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useHotkeysContext} from 'react-hotkeys-hook';
import {spacing} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {BottomSheet} from '../../app/ui/BottomSheet';
import {Button} from '../../app/ui/Button';
import {IconButton} from '../../app/ui/IconButton';
import {SwitchRow} from '../../app/ui/SwitchRow';
import {adminApi} from '../api/adminApi';
import {sessionQuery} from '../api/queryClient';
import {ErrorBanner} from '../ui/ErrorBanner';
import {SHORTCUT_SCOPE} from '../ui/useShortcut';

export function AccountButton() {
  const [isOpen, setIsOpen] = useState(false);
  const {data: moderator} = useQuery(sessionQuery);
  const {activeScopes, toggleScope} = useHotkeysContext();
  const logout = useMutation({
    mutationFn: adminApi.logOut,
    // A page load leaves nothing of the session in memory.
    onSuccess: () => window.location.assign('/admin'),
  });
  return (
    <>
      <IconButton
        icon="person-circle-outline"
        iconSize={28}
        color="textSecondary"
        accessibilityLabel="Account"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Account" onClose={() => setIsOpen(false)}>
          <View style={styles.content}>
            <AppText color="textSecondary">
              Logged in as {moderator?.email}
            </AppText>
            <SwitchRow
              label="Keyboard shortcuts"
              isOn={activeScopes.includes(SHORTCUT_SCOPE)}
              onChange={() => toggleScope(SHORTCUT_SCOPE)}
            />
            <ErrorBanner title="Not logged out" error={logout.error} />
            <Button
              variant="neutral"
              icon="log-out-outline"
              label="Log out"
              isBusy={logout.isPending}
              onPress={logout.mutate}
            />
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});
