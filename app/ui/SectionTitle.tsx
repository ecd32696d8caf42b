import {StyleSheet} from 'react-native';
import {spacing} from '../styles/tokens';
import {AppText} from './AppText';

type Props = {title: string};

export function SectionTitle({title}: Props) {
  return (
    <AppText
      role="heading"
      variant="detail"
      weight="semiBold"
      color="textSecondary"
      style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
