import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Card} from '../../ui/Card';
import {Icon, type IconName} from '../../ui/Icon';

type Props = {icon: IconName; title: string; message: string};

export function StatementCard({icon, title, message}: Props) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={22} color="success" />
      <View style={styles.texts}>
        <AppText role="heading" weight="bold">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  texts: {flex: 1, gap: 2},
});
