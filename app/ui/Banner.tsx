import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTranslation} from 'react-i18next';
import {toneColors, type Tone} from '../styles/themes';
import {radii, spacing} from '../styles/tokens';
import {useTheme} from '../styles/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {useAnnouncement} from './useAnnouncement';

type Props = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onDismiss?: () => void;
  /** Actions, usually `TextButton`s. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Its title is announced when it appears. */
export function Banner({
  tone,
  icon,
  title,
  message,
  onDismiss,
  children,
  style,
}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  useAnnouncement(title);
  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.content}>
        <AppText variant="detail" weight="bold" color={foreground}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="detail" color={foreground}>
            {message}
          </AppText>
        ) : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          iconSize={20}
          color={foreground}
          accessibilityLabel={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  content: {flex: 1, alignSelf: 'center'},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.md,
  },
  dismissButton: {margin: -spacing.md},
});
