import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../common/resource';
import {formatAddress} from '../../common/resourceFormat';
import {spacing} from '../../styles/tokens';
import {TextButton} from '../../ui/TextButton';
import {useExternalActions} from '../../ui/useExternalActions';
import {FIELD_ICON_SIZE, FieldRow} from './FieldRow';

type Props = {resource: Resource};

export function AddressRow({resource}: Props) {
  const {t} = useTranslation();
  const {openDirections} = useExternalActions();
  const address = formatAddress(resource.address);
  return (
    <View>
      <FieldRow
        icon="location-outline"
        label={t('resource.address')}
        value={
          resource.address.line1
            ? address
            : t('resource.noStreet', {area: address})
        }
        onPress={() => openDirections(resource)}
      />
      <View style={styles.travelModes}>
        <TextButton
          icon="walk-outline"
          label={t('resource.walking')}
          accessibilityLabel={t('resource.walkingLabel')}
          onPress={() => openDirections(resource, 'walking')}
        />
        <TextButton
          icon="bus-outline"
          label={t('resource.transit')}
          accessibilityLabel={t('resource.transitLabel')}
          onPress={() => openDirections(resource, 'transit')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  travelModes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.md,
    marginLeft: FIELD_ICON_SIZE + spacing.md,
  },
});
