/** A modal picker that is open while it is mounted and ends with `onConfirm` or `onDismiss`. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
