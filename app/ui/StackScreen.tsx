import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../styles/useTheme';
import {ScreenHeader} from './ScreenHeader';

type Props = {title: string; children: ReactNode};

/** The frame of a screen that is stacked over the tabs: a back button, a title and the content. */
export function StackScreen({title, children}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
