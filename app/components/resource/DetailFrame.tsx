import {useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Resource} from '../../common/resource';
import {useDeviceServices} from '../../services/device/useDeviceServices';
import {radii, spacing, TOUCH_TARGET_SIZE} from '../../styles/tokens';
import {useIsWideLayout} from '../../styles/useIsWideLayout';
import {createStylesHook} from '../../styles/useTheme';
import {IconButton} from '../../ui/IconButton';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {StackScreen} from '../../ui/StackScreen';
import {StaticMap} from './StaticMap';

type Props = {resource: Resource; children: ReactNode};

const MAP_HEIGHT = 150;
/** The scroll offset at which the content reaches the back button. */
const HEADER_SCROLL_OFFSET = MAP_HEIGHT - radii.sheet - TOUCH_TARGET_SIZE;

/** A small map above the content, which gives way to a header as it scrolls. A wide layout has its map beside it. */
export function DetailFrame({resource, children}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const {MapView} = useDeviceServices();
  const isWideLayout = useIsWideLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  const contentStyle = {paddingBottom: insets.bottom};

  if (isWideLayout || !MapView) {
    return (
      <StackScreen title={t('resource.title')}>
        <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
      </StackScreen>
    );
  }
  return (
    <View style={styles.screen}>
      {isScrolled ? (
        <ScreenHeader
          title={resource.name}
          titleLineCount={1}
          style={styles.header}
        />
      ) : (
        <IconButton
          isFloating
          icon="chevron-back"
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
          style={[styles.backButton, {top: insets.top + spacing.sm}]}
        />
      )}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > HEADER_SCROLL_OFFSET)
        }
        contentContainerStyle={contentStyle}>
        <StaticMap
          MapView={MapView}
          resource={resource}
          height={MAP_HEIGHT + insets.top}
        />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0},
  backButton: {position: 'absolute', zIndex: 1, left: spacing.lg},
  content: {
    marginTop: -radii.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
}));
