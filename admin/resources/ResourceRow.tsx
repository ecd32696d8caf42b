import {StyleSheet, View} from 'react-native';
import type {Resource} from '../../app/common/resource';
import {formatAddress} from '../../app/common/resourceFormat';
import {radii, spacing} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {Card} from '../../app/ui/Card';
import {ResourceTypeTile} from '../../app/ui/ResourceTypeTile';
import {buildOpenAction} from '../routes';
import {layoutStyles} from '../ui/layoutStyles';
import {ScreenLink} from '../ui/ScreenLink';
import {PhoneButton} from './PhoneButton';
import {ResourceBadges} from './ResourceBadges';

type Props = {resource: Resource};

export function ResourceRow({resource}: Props) {
  const {id, name, type, address, phone} = resource;
  return (
    <Card style={styles.card}>
      <ScreenLink
        action={buildOpenAction('Resource', {resourceId: id})}
        style={styles.link}>
        <ResourceTypeTile type={type} size={44} />
        <View style={[layoutStyles.row, layoutStyles.fill]}>
          <View style={styles.identity}>
            <AppText variant="subheading">{name}</AppText>
            <AppText variant="detail" color="textSecondary">
              {formatAddress(address)}
            </AppText>
          </View>
          <ResourceBadges resource={resource} />
        </View>
      </ScreenLink>
      <View style={styles.phone}>
        {phone ? (
          <PhoneButton phone={phone} />
        ) : (
          <AppText
            variant="detail"
            color="textSecondary"
            style={styles.missingPhone}>
            No phone listed
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: 0,
  },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 400,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  identity: {flexGrow: 1, flexShrink: 1, flexBasis: 280},
  phone: {width: 176, paddingHorizontal: spacing.lg},
  missingPhone: {paddingVertical: spacing.md},
});
