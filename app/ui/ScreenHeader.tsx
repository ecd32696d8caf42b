import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, TOUCH_TARGET_SIZE} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

type Props = {
  title: string;
  titleLineCount?: number;
  style?: StyleProp<ViewStyle>;
};

export function ScreenHeader({title, titleLineCount, style}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: insets.top + spacing.xs}, style]}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="subheading"
        isCentered
        numberOfLines={titleLineCount}
        style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  title: {flex: 1, marginRight: TOUCH_TARGET_SIZE},
}));
