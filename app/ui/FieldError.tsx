import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';

type Props = {message: string};

export function FieldError({message}: Props) {
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText variant="detail" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs},
  message: {flex: 1},
});
