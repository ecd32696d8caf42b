import {useImperativeHandle, useRef, type ReactNode, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRequiredContext} from '../../../common/useRequiredContext';
import {spacing} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {FieldError} from '../../../ui/FieldError';
import {FieldLabel} from '../../../ui/FieldLabel';
import {FieldContext} from '../useResourceField';

type Props = {
  label: string;
  hint?: string;
  isChanged?: boolean;
  errorMessage?: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
  ref: Ref<{focus(): void}>;
};

/** The label, the error and the focus target of a field that has several controls. */
export function FieldGroup({
  label,
  hint,
  isChanged,
  errorMessage,
  role = 'group',
  children,
  ref,
}: Props) {
  const {scrollToField} = useRequiredContext(FieldContext, 'FieldContext');
  const groupRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus() {
      if (groupRef.current) {
        groupRef.current.focus();
        scrollToField?.(groupRef.current);
      }
    },
  }));
  return (
    <View
      ref={groupRef}
      role={role}
      aria-label={label}
      tabIndex={-1}
      style={styles.group}>
      <FieldLabel label={label} isChanged={isChanged} />
      {hint ? (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {width: '100%', gap: spacing.xs},
});
