import {StyleSheet, View} from 'react-native';
import {formatDistance, getDistanceKm} from '../../app/common/distance';
import {buildDirectionsUrl} from '../../app/common/links';
import type {Resource, ResourceType} from '../../app/common/resource';
import {formatAddress} from '../../app/common/resourceFormat';
import {joinParts} from '../../app/common/textFormat';
import {useDeviceServices} from '../../app/services/device/useDeviceServices';
import {radii, spacing} from '../../app/styles/tokens';
import {Banner} from '../../app/ui/Banner';
import {FieldError} from '../../app/ui/FieldError';
import {TextButton} from '../../app/ui/TextButton';
import {TextField} from '../../app/ui/TextField';
import {CheckboxRow} from '../ui/CheckboxRow';
import {TitledCard} from '../ui/TitledCard';
import {PinMap} from './PinMap';
import type {PinDraft} from './usePinDraft';

type Props = {draft: PinDraft; current?: Resource; resourceType: ResourceType};

const FEET_PER_KM = 3281;
const MAX_FEET = 999;

function describeMove(distanceKm: number): string {
  const feet = Math.round(distanceKm * FEET_PER_KM);
  return `${feet > MAX_FEET ? formatDistance(distanceKm, 'mi') : `${feet} ft`} from the current pin.`;
}

function findPositionError({
  pin,
  approximateArea,
}: PinDraft): string | undefined {
  if (!pin) {
    return 'Use decimal degrees, such as 39.758, -84.191';
  }
  return approximateArea && 'Move the pin to the site first';
}

export function PinCard({draft, current, resourceType}: Props) {
  const {MapView, links} = useDeviceServices();
  const {pin, approximateArea, showsErrors, isConfirmed, isMoved} = draft;
  return (
    <TitledCard title="Pin">
      {approximateArea !== undefined && (
        <Banner
          tone="warning"
          icon="locate-outline"
          title="Move the pin to the door"
          message={`It is only at the center of ${approximateArea}.`}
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
                describeMove(getDistanceKm(current, pin)),
              pin
                ? 'Drag the map, or paste coordinates.'
                : 'Fill in the address, or paste coordinates.',
            ],
            ' ',
          )}
          errorMessage={showsErrors ? findPositionError(draft) : undefined}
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
  // The padding leaves room for the inset focus ring.
  controls: {
    gap: spacing.sm,
    margin: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.input,
  },
});
