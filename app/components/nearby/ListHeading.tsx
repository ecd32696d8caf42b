import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';

type Props = {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  variant?: 'heading' | 'subheading';
};

export function ListHeading({
  title,
  subtitle,
  action,
  variant = 'heading',
}: Props) {
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <AppText role="heading" variant={variant}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // With large text, the action wraps below the titles.
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '60%',
    paddingVertical: spacing.xs,
  },
});
