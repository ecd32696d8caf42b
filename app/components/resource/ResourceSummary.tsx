import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../common/resource';
import {
  formatLanguage,
  formatService,
  getPrimaryLanguage,
} from '../../common/resourceFormat';
import type {StatusScope} from '../../common/schedule/statusFormat';
import {joinParts} from '../../common/textFormat';
import {spacing} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {ResourceTypeTile} from '../../ui/ResourceTypeTile';
import {Tag} from '../../ui/Tag';
import {AudienceBadge} from './AudienceBadge';
import {OpeningStatusLine} from './OpeningStatusLine';
import {useDistanceText} from './useDistanceText';

type Props = {
  resource: Resource;
  scope?: StatusScope;
  /** Replaces the type tile. */
  leading?: ReactNode;
};

const MAX_SERVICE_TAGS = 2;
const MAX_TAGS = 3;

/** The content of a resource's row, wherever resources are listed. */
export function ResourceSummary({
  resource,
  scope,
  leading = <ResourceTypeTile type={resource.type} />,
}: Props) {
  const {t} = useTranslation();
  const distanceText = useDistanceText(resource);
  const {name, type, address, audience, services, languages} = resource;
  const serviceTags = services
    .slice(0, MAX_SERVICE_TAGS)
    .map(service => formatService(t, service));
  const languageTags = languages
    .filter(tag => getPrimaryLanguage(tag) !== 'en')
    .map(tag => formatLanguage(t, tag));
  const tags = [...new Set([...serviceTags, ...languageTags])].slice(
    0,
    MAX_TAGS,
  );

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View>
          <View style={styles.titleLine}>
            <AppText variant="subheading" style={styles.name}>
              {name}
            </AppText>
            {distanceText ? (
              <AppText
                variant="detail"
                weight="semiBold"
                color="textSecondary"
                style={styles.distance}>
                {distanceText}
              </AppText>
            ) : null}
          </View>
          <AppText variant="detail" color="textSecondary">
            {joinParts([
              t(`vocabulary.types.${type}`),
              address.line1 || address.city,
            ])}
          </AppText>
        </View>
        <OpeningStatusLine resource={resource} scope={scope} showsStaleHint />
        {(audience || tags.length > 0) && (
          <View style={styles.tags}>
            {audience && <AudienceBadge audience={audience} />}
            {tags.map(label => (
              <Tag key={label} label={label} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  content: {flex: 1, gap: spacing.sm},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  // With large text, the distance wraps below the name.
  name: {flexGrow: 1, flexShrink: 1, flexBasis: '66%'},
  distance: {marginTop: 2},
  tags: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
});
