import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, TOUCH_TARGET_SIZE} from '../styles/tokens';
import {createStylesHook} from '../styles/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

type Props = {title: string; children: ReactNode};

/** The frame of a screen that is stacked over the tabs: a back button, a title and the content. */
export function StackScreen({title, children}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, {paddingTop: insets.top + spacing.xs}]}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
        <AppText
          role="heading"
          variant="subheading"
          isCentered
          style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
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
