import {StyleSheet, View} from 'react-native';
import type {ResourceType} from '../common/resource';
import {radii, resourceTypeIcons} from '../styles/tokens';
import {useTheme} from '../styles/useTheme';
import {Icon} from './Icon';

type Props = {type: ResourceType; size?: number};

export function ResourceTypeTile({type, size = 52}: Props) {
  const {icon, surface} = useTheme().resourceTiles[type];
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: surface},
      ]}>
      <Icon
        name={resourceTypeIcons[type]}
        size={size / 2}
        style={{color: icon}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
