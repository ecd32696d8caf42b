import type {ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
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

/** The two pickers of a time range or a date range. They stack when their text does not fit in one row. */
export function RangeInputs({Input, start, end, errorMessage}: Props) {
  function renderEndpoint(
    {label, ...inputProps}: Endpoint,
    hasError?: boolean,
  ) {
    return (
      <View style={styles.endpoint}>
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
  range: {gap: spacing.sm, marginBottom: spacing.xs},
  endpoints: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  endpoint: {flexGrow: 1, flexShrink: 1, minWidth: '45%', gap: spacing.xs},
});
