import {View} from 'react-native';
import {fixedColors, radii, shadows} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

type Props = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  description?: string;
  icon?: IconName;
};

/** The whole row is the switch, so it is one large target and one screen-reader stop. */
export function SwitchRow({isOn, onChange, ...rowProps}: Props) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({colors}) => ({
  track: {
    width: 51,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.white,
    boxShadow: shadows.marker,
  },
}));
