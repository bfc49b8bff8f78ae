import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { CalendarDate, TimeOfDay } from '../../domain/dates';
import { MIN_DATE } from '../../domain/schemas';
import { useFormatter } from '../../i18n/FormatterContext';
import type { DatePickerProps } from '../../platform/pickers';
import { usePlatform } from '../../platform/PlatformContext';
import { Button, IconButton } from '../Button';
import { Icon, type IconComponent } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Touchable } from '../Touchable';

type SharedPickerProps = Pick<
  DatePickerProps,
  'label' | 'locale' | 'colorScheme' | 'accentColor' | 'onClose'
>;

interface PickerRowProps {
  label: string;
  valueText: string | null;
  icon: IconComponent;
  onClear?(): void;
  renderPicker(props: SharedPickerProps): ReactNode;
}

function PickerRow({ label, valueText, icon, onClear, renderPicker }: PickerRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const locale = useFormatter().options.languageTag;
  const [isOpen, setIsOpen] = useState(false);
  const showsClear = onClear !== undefined && valueText !== null;
  const displayText = valueText ?? t('common.form.notSet');

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View>
      <Row>
        <Touchable
          aria-label={`${label}, ${displayText}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={[styles.row, showsClear && styles.rowBeforeClear]}
        >
          <Row fill wrap justify="space-between" style={styles.texts}>
            <Text color="textMuted">{label}</Text>
            <Text strong={valueText !== null} color={valueText === null ? 'textMuted' : 'text'}>
              {displayText}
            </Text>
          </Row>
          {!showsClear && <Icon icon={icon} color="textMuted" size={18} />}
        </Touchable>
        {showsClear && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.form.clearField', { label })}
            onPress={() => {
              setIsOpen(false);
              onClear();
            }}
          />
        )}
      </Row>
      {isOpen &&
        renderPicker({
          label,
          locale,
          colorScheme,
          accentColor: colors.primary,
          onClose: () => setIsOpen(false),
        })}
    </View>
  );
}

export interface DateRowProps extends Pick<DatePickerProps, 'label' | 'minimumDate' | 'onChange'> {
  value: CalendarDate | null;
  allowsFuture?: boolean;
  onClear?(): void;
}

export function DateRow({
  label,
  value,
  minimumDate = MIN_DATE,
  allowsFuture,
  onChange,
  onClear,
}: DateRowProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform();
  const formatter = useFormatter();
  const { today } = formatter.options;
  const latestPastDate = value !== null && value > today ? value : today;
  return (
    <PickerRow
      label={label}
      icon={Calendar}
      valueText={
        value && (value === today ? formatter.formatRelativeDate(value) : formatter.formatDate(value))
      }
      onClear={onClear}
      renderPicker={(props) => (
        <>
          <DatePicker
            {...props}
            value={value ?? today}
            minimumDate={minimumDate}
            maximumDate={allowsFuture ? undefined : latestPastDate}
            onChange={onChange}
          />
          {/* The iOS calendar opens with today selected, and reports no change when that day is tapped. */}
          {value === null && minimumDate <= today && (
            <Button
              variant="plain"
              label={t('common.today')}
              onPress={() => {
                onChange(today);
                props.onClose();
              }}
            />
          )}
        </>
      )}
    />
  );
}

interface TimeRowProps {
  label: string;
  value: TimeOfDay;
  onChange(value: TimeOfDay): void;
  onClear?(): void;
}

export function TimeRow({ label, value, onChange, onClear }: TimeRowProps): ReactElement {
  const { TimePicker } = usePlatform();
  const formatter = useFormatter();
  return (
    <PickerRow
      label={label}
      icon={Clock}
      valueText={formatter.formatTime(value)}
      onClear={onClear}
      renderPicker={(props) => <TimePicker {...props} value={value} onChange={onChange} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  rowBeforeClear: { paddingRight: 0 },
  texts: { columnGap: 12 },
});
