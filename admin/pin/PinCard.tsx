import {StyleSheet, View} from 'react-native';
import {formatDistance, getDistanceKm} from '../../app/common/distance';
import {buildDirectionsUrl} from '../../app/common/links';
import type {Resource, ResourceType} from '../../app/common/resource';
import {formatAddress} from '../../app/common/resourceFormat';
import {joinParts} from '../../app/common/textFormat';
import {useDeviceServices} from '../../app/services/device/useDeviceServices';
import {spacing} from '../../app/styles/tokens';
import {Banner} from '../../app/ui/Banner';
import {FieldError} from '../../app/ui/FieldError';
import {TextButton} from '../../app/ui/TextButton';
import {TextField} from '../../app/ui/TextField';
import {CheckboxRow} from '../ui/CheckboxRow';
import {TitledCard} from '../ui/TitledCard';
import {PinMap} from './PinMap';
import type {PinDraft} from './usePinDraft';

type Props = {draft: PinDraft; current?: Resource; resourceType: ResourceType};

export function PinCard({draft, current, resourceType}: Props) {
  const {MapView, links} = useDeviceServices();
  const {pin, addressMatch, showsErrors, isConfirmed, isMoved} = draft;
  return (
    <TitledCard title="Pin">
      {addressMatch && addressMatch.precision !== 'address' && (
        <Banner
          tone="warning"
          icon="locate-outline"
          title="Move the pin to the door"
          message={`It is only at the center of ${addressMatch.label}.`}
        />
      )}
      {MapView && pin && (
        <PinMap
          MapView={MapView}
          pin={pin}
          resourceType={resourceType}
          onMove={draft.setText}
        />
      )}
      <View ref={draft.controlsRef} tabIndex={-1} style={styles.controls}>
        <TextField
          label="Latitude, longitude"
          value={draft.text}
          onChangeText={draft.setText}
          isChanged={isMoved}
          hint={joinParts(
            [
              isMoved &&
                current &&
                pin &&
                `${formatDistance(getDistanceKm(current, pin), 'mi')} from the current pin.`,
              pin
                ? 'Drag the map, or paste coordinates.'
                : 'Fill in the address, or paste coordinates.',
            ],
            ' ',
          )}
          errorMessage={
            showsErrors && !pin
              ? 'Use decimal degrees, such as 39.758, -84.191'
              : undefined
          }
        />
        {draft.hasNewAddress && showsErrors && !isConfirmed && (
          <FieldError message="Confirm the pin: directions lead to it" />
        )}
        {draft.hasNewAddress && (
          <CheckboxRow
            label="The pin is at this address"
            description={formatAddress(draft.address)}
            shortcutKey="p"
            isChecked={isConfirmed}
            onChange={draft.setIsConfirmed}
          />
        )}
        {pin && (
          <TextButton
            icon="open-outline"
            label="Test the directions in Google Maps"
            onPress={() => links.openWebsite(buildDirectionsUrl(pin))}
          />
        )}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.sm, outlineWidth: 0},
});
