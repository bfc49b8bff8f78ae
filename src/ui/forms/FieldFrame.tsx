import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type ReactNode, useImperativeHandle, useRef } from 'react';
import { type ControllerRenderProps, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type ViewInstance } from 'react-native';

import { decodeIssue } from '../../domain/validation';
import { CaptionIcon } from '../CaptionIcon';
import { Row } from '../layout';
import { Text } from '../Text';
import { useScrollToField } from './FormScrollView';

interface Field<Value> extends Pick<ControllerRenderProps, 'onBlur' | 'ref'> {
  value: Value;
  onChange(value: Value): void;
  /** An encoded validation issue. */
  issue: string | undefined;
}

/** Binds to the value `name` of the surrounding form. */
export function useField<Value>(name: string): Field<Value> {
  const { field, fieldState } = useController({ name });
  return { ...field, issue: fieldState.error?.message };
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row gap={6} align="flex-start">
      <CaptionIcon icon={CircleAlert} color="danger" />
      <Text role="alert" variant="caption" strong color="danger">
        {message}
      </Text>
    </Row>
  );
}

interface FieldFrameProps {
  field: Pick<Field<unknown>, 'ref' | 'issue'>;
  /** True for a row of a `RowGroup`, whose message is indented like the row. */
  isRow?: boolean;
  children: ReactNode;
}

/** Shows the field's message below it, and scrolls to it when it is the form's first invalid field. */
export function FieldFrame({
  field: { ref: registerField, issue },
  isRow = false,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const frame = useRef<ViewInstance>(null);
  const scrollToField = useScrollToField();
  useImperativeHandle(registerField, () => ({ focus: () => frame.current && scrollToField(frame.current) }), [
    scrollToField,
  ]);
  const decodedIssue = issue === undefined ? null : decodeIssue(issue);

  return (
    <View ref={frame} collapsable={false}>
      {children}
      {decodedIssue && (
        <View
          style={
            isRow ? { paddingHorizontal: 16, paddingBottom: 12 } : { paddingHorizontal: 4, paddingTop: 8 }
          }
        >
          <FieldError message={t(`validation.${decodedIssue.code}`, { limit: decodedIssue.limit })} />
        </View>
      )}
    </View>
  );
}
