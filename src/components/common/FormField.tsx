import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useFormatters } from '@/locales/FormatProvider';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A text field bound to a react-hook-form value, with its validation message. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}

/** A field for an amount as typed. `moneySchema` converts it to cents. */
export function FormMoneyField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactNode {
  const { currencySymbol, formatAmount } = useFormatters();

  return (
    <FormTextField
      prefix={currencySymbol}
      placeholder={formatAmount(0)}
      inputMode="decimal"
      selectTextOnFocus
      {...props}
    />
  );
}
