import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {toneColors, type Tone} from '../styles/themes';
import {radii, spacing} from '../styles/tokens';
import {useTheme} from '../styles/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {useAnnouncement} from './useAnnouncement';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next steps, usually `Button`s. */
  children?: ReactNode;
};

/** Its title is announced when it appears. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: Props) {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={[styles.iconDisc, {backgroundColor: colors[background]}]}>
        <Icon name={icon} size={30} color={foreground} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: spacing.sm,
  },
  iconDisc: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    borderRadius: radii.pill,
  },
  actions: {gap: spacing.sm, marginTop: spacing.sm},
});
