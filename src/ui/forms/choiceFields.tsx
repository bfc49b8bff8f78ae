import type { ReactElement } from 'react';

import type { CalendarDate } from '../../domain/dates';
import { Section } from '../Card';
import { ChipGroup, type Option, SegmentedControl } from '../choices';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame, useField } from './FieldFrame';
import { DateRow, type DateRowProps } from './pickerRows';

interface FieldProps<Value> {
  name: string;
  label: string;
  /** Called after the owner changes the value, but not when code sets it. */
  onChanged?(value: Value): void;
}

interface ChoiceFieldProps<Value> extends FieldProps<Value> {
  options: readonly Option<Value>[];
  variant?: 'chips' | 'segments';
}

/** A titled section of mutually exclusive options. */
export function ChoiceField<Value>({
  name,
  label,
  options,
  variant = 'chips',
  onChanged,
}: ChoiceFieldProps<Value>): ReactElement {
  const field = useField<Value>(name);
  const Control = variant === 'chips' ? ChipGroup : SegmentedControl;
  return (
    <FieldFrame field={field}>
      <Section title={label}>
        <Control
          label={label}
          options={options}
          value={field.value}
          onChange={(value) => {
            field.onChange(value);
            onChanged?.(value);
          }}
        />
      </Section>
    </FieldFrame>
  );
}

interface DateFieldProps
  extends FieldProps<CalendarDate>, Pick<DateRowProps, 'minimumDate' | 'allowsFuture'> {
  /** Lets the owner clear the value to null. */
  optional?: boolean;
}

/** A row for a `RowGroup`. */
export function DateField({ name, optional, onChanged, ...rowProps }: DateFieldProps): ReactElement {
  const field = useField<CalendarDate | null>(name);
  return (
    <FieldFrame field={field} isRow>
      <DateRow
        {...rowProps}
        value={field.value}
        onChange={(date) => {
          field.onChange(date);
          onChanged?.(date);
        }}
        onClear={optional ? () => field.onChange(null) : undefined}
      />
    </FieldFrame>
  );
}

/** A row for a `RowGroup`. */
export function SwitchField({ name, label }: Pick<FieldProps<boolean>, 'name' | 'label'>): ReactElement {
  const field = useField<boolean>(name);
  return <SwitchRow title={label} value={field.value} onChange={field.onChange} />;
}
