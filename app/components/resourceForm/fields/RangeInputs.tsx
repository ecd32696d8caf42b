import type {ComponentType} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {TimeInputProps} from '../../../services/device/deviceServices';
import {spacing} from '../../../styles/tokens';
import {FieldError} from '../../../ui/FieldError';
import {FieldLabel} from '../../../ui/FieldLabel';

type Endpoint = {
  label: string;
  value: string;
  onChange: (value: string) => void;
};

type Props = {
  Input: ComponentType<TimeInputProps>;
  start: Endpoint;
  end: Endpoint;
  errorMessage?: string;
};

/** Points that a date or a time needs at the default text size. The inputs stack when two do not fit. */
const MIN_INPUT_WIDTH = 140;

/** The two pickers of a time range or a date range. */
export function RangeInputs({Input, start, end, errorMessage}: Props) {
  const flexBasis = MIN_INPUT_WIDTH * useWindowDimensions().fontScale;

  function renderEndpoint(
    {label, ...inputProps}: Endpoint,
    hasError?: boolean,
  ) {
    return (
      <View style={[styles.endpoint, {flexBasis}]}>
        <FieldLabel label={label} />
        <Input {...inputProps} accessibilityLabel={label} hasError={hasError} />
      </View>
    );
  }

  return (
    <View style={styles.range}>
      <View style={styles.endpoints}>
        {renderEndpoint(start)}
        {renderEndpoint(end, Boolean(errorMessage))}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  range: {gap: spacing.sm},
  endpoints: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  endpoint: {flexGrow: 1, flexShrink: 1, gap: spacing.xs},
});
