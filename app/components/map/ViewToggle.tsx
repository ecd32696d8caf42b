import {StyleSheet} from 'react-native';
import {radii, shadows} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import type {IconName} from '../../ui/Icon';

type Props = {icon: IconName; label: string; onPress: () => void};

/** The dark pill that switches between the map and the list. */
export function ViewToggle(props: Props) {
  return <Button {...props} variant="inverse" style={styles.toggle} />;
}

const styles = StyleSheet.create({
  toggle: {
    flexShrink: 1,
    paddingHorizontal: 20,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
