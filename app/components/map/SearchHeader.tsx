import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';
import {FilterChips} from '../nearby/FilterChips';
import {SearchField} from './SearchField';

type Props = {
  /** True over the map, false above the list. */
  isFloating: boolean;
  onHeightChange: (height: number) => void;
};

export function SearchHeader({isFloating, onHeightChange}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        styles.header,
        isFloating ? styles.floating : styles.docked,
        {paddingTop: insets.top + spacing.md},
      ]}>
      <SearchField isFloating={isFloating} />
      <FilterChips isFloating={isFloating} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  header: {flexShrink: 1},
  floating: {pointerEvents: 'box-none'},
  docked: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
