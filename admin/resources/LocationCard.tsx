import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Resource} from '../../app/common/resource';
import {formatAddress} from '../../app/common/resourceFormat';
import {StaticMap} from '../../app/components/resource/StaticMap';
import {useDeviceServices} from '../../app/services/device/useDeviceServices';
import {spacing} from '../../app/styles/tokens';
import {AppText} from '../../app/ui/AppText';
import {Card} from '../../app/ui/Card';
import {TextButton} from '../../app/ui/TextButton';
import {PhoneButton} from './PhoneButton';
import {ResourceBadges} from './ResourceBadges';

type Props = {
  resource: Resource;
  hasMap?: boolean;
  /** Further links. */
  children: ReactNode;
};

/** Where a resource is, and the ways to check it. */
export function LocationCard({resource, hasMap = true, children}: Props) {
  const {MapView, links} = useDeviceServices();
  const {address, phone, website} = resource;
  return (
    <Card style={styles.card}>
      {hasMap && MapView && (
        <StaticMap MapView={MapView} resource={resource} height={200} />
      )}
      <View style={styles.content}>
        <AppText>{formatAddress(address)}</AppText>
        <ResourceBadges resource={resource} />
        <View style={styles.links}>
          {phone ? <PhoneButton phone={phone} /> : null}
          {website ? (
            <TextButton
              icon="globe-outline"
              label="Website"
              onPress={() => links.openWebsite(website)}
            />
          ) : null}
          {children}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  content: {gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs},
  links: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg},
});
