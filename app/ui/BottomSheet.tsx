import type {ReactNode} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing} from '../styles/tokens';
import {useIsWideLayout} from '../styles/useIsWideLayout';
import {createStylesHook} from '../styles/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {SlideInView} from './SlideInView';

type Props = {title: string; onClose: () => void; children: ReactNode};

/** Open while it is mounted. In a wide layout it is a centered dialog. */
export function BottomSheet({title, onClose, children}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}>
      <View style={[styles.backdrop, isWideLayout && styles.dialogBackdrop]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SlideInView
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isWideLayout && styles.dialog]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              color="textSecondary"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              {paddingBottom: spacing.lg + insets.bottom},
            ]}>
            {children}
          </ScrollView>
        </SlideInView>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  dialogBackdrop: {justifyContent: 'center'},
  sheet: {
    width: '100%',
    maxHeight: '85%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: {maxWidth: 440, borderRadius: radii.sheet},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: {flex: 1, paddingVertical: spacing.sm},
  content: {paddingHorizontal: spacing.lg},
}));
