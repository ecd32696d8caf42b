import type {ComponentProps} from 'react';
import {
  useController,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import {TextField} from '../../app/ui/TextField';

type Props<Values extends FieldValues> = ComponentProps<typeof TextField> &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>;

export function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: Props<Values>) {
  const {field, fieldState} = useController({control, name, rules});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      blurOnSubmit={false}
      errorMessage={fieldState.error?.message}
    />
  );
}
