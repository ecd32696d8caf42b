import {useRef, useState} from 'react';
import type {View} from 'react-native';
import {useQuery} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import type {Coordinates} from '../../app/common/coordinates';
import {
  EMPTY_ADDRESS,
  type Address,
  type Resource,
} from '../../app/common/resource';
import {formatAddress} from '../../app/common/resourceFormat';
import type {GeocodeResult} from '../../app/services/api/apiTypes';
import {publicApi, TYPING_DEBOUNCE_MS} from '../api/adminApi';
import {formatCoordinates, parseCoordinates} from './coordinateText';

type Options = {
  /** Undefined for a new resource. */
  current?: Resource;
  /** The parts that replace those of the current address. */
  addressChanges?: Partial<Address>;
  proposedPin?: Coordinates;
};

export type PinDraft = ReturnType<typeof usePinDraft>;

/** Where the geocoder puts a changed `address`, unless the current pin is the better guess. */
function useAddressMatch(
  address: Address,
  current: Resource | undefined,
  isEnabled: boolean,
): GeocodeResult | undefined {
  const [addressText] = useDebounce(formatAddress(address), TYPING_DEBOUNCE_MS);
  const {data: match} = useQuery({
    queryKey: ['geocode', addressText],
    queryFn: ({signal}) => publicApi.geocodeText(addressText, signal),
    enabled:
      isEnabled && Boolean(addressText && (address.zip || address.state)),
    placeholderData: previousMatch => previousMatch,
  });
  const isInSameZip =
    current && [address.zip, ''].includes(current.address.zip);
  return isEnabled && (match?.precision === 'address' || !isInSameZip)
    ? match
    : undefined;
}

/** The pin of an edit. It follows the address until the moderator moves it, and a new address must be confirmed. */
export function usePinDraft({current, addressChanges, proposedPin}: Options) {
  const [enteredText, setEnteredText] = useState<string>();
  const [confirmedAddressText, setConfirmedAddressText] = useState<string>();
  const [showsErrors, setShowsErrors] = useState(false);
  const controlsRef = useRef<View>(null);

  const address = {...(current?.address ?? EMPTY_ADDRESS), ...addressChanges};
  const addressText = formatAddress(address);
  const hasNewAddress =
    !current || addressText !== formatAddress(current.address);
  const addressMatch = useAddressMatch(
    address,
    current,
    hasNewAddress && !proposedPin && enteredText === undefined,
  );
  const initialPin = proposedPin ?? addressMatch ?? current;
  const text = enteredText ?? (initialPin ? formatCoordinates(initialPin) : '');
  const pin =
    enteredText === undefined
      ? initialPin && {lat: initialPin.lat, lng: initialPin.lng}
      : parseCoordinates(enteredText);
  const isConfirmed = confirmedAddressText === addressText;

  const isApproximate =
    addressMatch !== undefined && addressMatch.precision !== 'address';

  /** Reveals what is missing when it returns false. */
  function validatePin(): boolean {
    const isValid =
      pin !== undefined && !isApproximate && (isConfirmed || !hasNewAddress);
    if (!isValid) {
      setShowsErrors(true);
      controlsRef.current?.focus();
    }
    return isValid;
  }

  return {
    pin,
    text,
    setText: setEnteredText,
    address,
    /** The ZIP code or city at whose center the pin still is. Such a pin cannot be saved. */
    approximateArea: isApproximate ? addressMatch.label : undefined,
    hasNewAddress,
    isMoved: Boolean(
      current && pin && formatCoordinates(current) !== formatCoordinates(pin),
    ),
    isConfirmed,
    setIsConfirmed: (isChecked: boolean) =>
      setConfirmedAddressText(isChecked ? addressText : undefined),
    showsErrors,
    controlsRef,
    validatePin,
  };
}
