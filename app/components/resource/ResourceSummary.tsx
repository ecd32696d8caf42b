import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TFunction} from 'i18next';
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

/** About one line. */
const MAX_TAGS = 2;

/** The first service and the first language besides English come first, then other services. */
function listTags(
  t: TFunction,
  {services, languages, audience}: Resource,
): string[] {
  const [firstService, ...otherServices] = services.map(service =>
    formatService(t, service),
  );
  const language = languages.find(tag => getPrimaryLanguage(tag) !== 'en');
  const labels = [
    firstService,
    language && formatLanguage(t, language),
    ...otherServices,
  ].flatMap(label => label ?? []);
  return [...new Set(labels)].slice(0, audience ? MAX_TAGS - 1 : MAX_TAGS);
}

/** The content of a resource's row, wherever resources are listed. */
export function ResourceSummary({
  resource,
  scope,
  leading = <ResourceTypeTile type={resource.type} />,
}: Props) {
  const {t} = useTranslation();
  const distanceText = useDistanceText(resource);
  const {name, type, address, audience} = resource;
  const tags = listTags(t, resource);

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
