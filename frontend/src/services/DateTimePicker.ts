export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `yyyy-MM-dd` or `HH:mm`, by `mode`. A wall-clock value: it belongs to no time zone. */
  value: string;
  minDate?: string;
  maxDate?: string;
  /** Receives null when the picker is dismissed. */
  onClose: (value: string | null) => void;
}
