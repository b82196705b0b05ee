import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Dialog } from '@/components/ui';
import { useTheme } from '@/contexts/theme';
import { useFormats } from '@/hooks/use-formats';
import { useLanguage } from '@/hooks/use-language';
import type { DateTimeBoxProps } from './date-time-props';
import { PickerBox } from './picker-box';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' } as const;

/** The pickers deal in moments. A time goes on a day when no clocks change, and a day at its noon. */
function toMoment(mode: 'date' | 'time', value: string): Date {
  return dayjs(mode === 'time' ? `2001-01-15T${value}` : `${value}T12:00`).toDate();
}

export function DateTimeBox({
  mode,
  min,
  clearable = false,
  label,
  invalid,
  value,
  onChange,
}: DateTimeBoxProps): ReactNode {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const formats = useFormats();
  const language = useLanguage();
  const [onWheels, setOnWheels] = useState<Date | null>(null);
  const minimumDate = min ? dayjs(min).toDate() : undefined;

  function take(moment: Date): void {
    setOnWheels(null);
    onChange(dayjs(moment).format(PATTERNS[mode]));
  }

  function open(): void {
    Keyboard.dismiss();
    // iOS displays `min` in place of an earlier `value`, but sends no change event for it.
    const start = !value || (min && value < min) ? min : value;
    const moment = start ? toMoment(mode, start) : dayjs().startOf('hour').toDate();
    if (Platform.OS === 'ios') return setOnWheels(moment);
    DateTimePickerAndroid.open({
      mode,
      minimumDate,
      value: moment,
      is24Hour: true,
      onChange: ({ type }, picked) => type === 'set' && picked && take(picked),
    });
  }

  return (
    <>
      <PickerBox
        label={label}
        icon={mode === 'date' ? 'event' : undefined}
        text={value && mode === 'date' ? formats.date(value) : value}
        placeholder={t('controls.choose')}
        invalid={invalid}
        onPress={open}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      {onWheels && (
        <Dialog
          title={label}
          overlay={{ isOpen: true, close: () => setOnWheels(null) }}
          confirm={{ label: t('common.done'), onPress: () => take(onWheels) }}
        >
          <SystemPicker
            mode={mode}
            display="spinner"
            locale={language}
            themeVariant={dark ? 'dark' : 'light'}
            minimumDate={minimumDate}
            value={onWheels}
            onChange={(_event, picked) => picked && setOnWheels(picked)}
            style={styles.wheels}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
