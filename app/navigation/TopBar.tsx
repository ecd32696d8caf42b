import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LANGUAGE_NAMES} from '../config/languages';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectLanguage, settingsChanged} from '../redux/settingsSlice';
import {spacing} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';
import {AppLogo} from '../ui/AppLogo';
import {AppText} from '../ui/AppText';
import {TextButton} from '../ui/TextButton';
import {TabButton} from './TabButton';
import {TABS} from './tabs';

type Props = {activeTabName: string};

export function TopBar({activeTabName}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const otherLanguage = useAppSelector(selectLanguage) === 'en' ? 'es' : 'en';
  return (
    <View
      role="banner"
      style={[styles.bar, {paddingTop: insets.top + spacing.sm}]}>
      <AppLogo size={36} />
      <AppText variant="heading" numberOfLines={1} style={styles.name}>
        {t('common.appName')}
      </AppText>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(tab => (
          <TabButton
            key={tab.name}
            tab={tab}
            layout="inline"
            isActive={tab.name === activeTabName}
            onPress={() =>
              navigation.navigate('Tabs', {screen: tab.name}, {pop: true})
            }
          />
        ))}
      </View>
      <TextButton
        icon="language-outline"
        color="textSecondary"
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => dispatch(settingsChanged({language: otherLanguage}))}
      />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  name: {flex: 1},
  tabs: {flexDirection: 'row'},
}));
