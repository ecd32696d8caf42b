import {StyleSheet, View} from 'react-native';
import {joinParts} from '../../app/common/textFormat';
import {spacing} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {Card} from '../../app/ui/Card';
import {ResourceTypeTile} from '../../app/ui/ResourceTypeTile';
import type {QueueGroup} from '../api/adminTypes';
import {formatCount} from '../format';
import {layoutStyles} from '../ui/layoutStyles';
import {QueueRow} from './QueueRow';

type Props = {group: QueueGroup; openId?: string};

export function QueueGroupCard({
  group: {resource, suggestions, suggestionCount},
  openId,
}: Props) {
  const {name, type = 'other', address} = resource ?? suggestions[0].changes;
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.header}>
        <ResourceTypeTile type={type} size={40} />
        <View style={layoutStyles.fill}>
          <AppText weight="bold" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {joinParts([
              joinParts([address?.city, address?.state], ', '),
              suggestionCount > 1 && formatCount(suggestionCount, 'suggestion'),
            ])}
          </AppText>
        </View>
      </View>
      {suggestions.map(suggestion => (
        <QueueRow
          key={suggestion.serverId}
          suggestion={suggestion}
          isNewResource={!resource}
          isOpen={suggestion.serverId === openId}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.xs},
  header: {flexDirection: 'row', gap: spacing.md, padding: spacing.sm},
});
