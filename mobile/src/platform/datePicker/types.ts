import type { DateString } from '@/shared/format/dates';

/** A picker that is open while it is mounted. Both callbacks must unmount it. */
export interface DatePickerProps {
  title: string;
  initialDate: DateString;
  onSelect: (date: DateString) => void;
  onClose: () => void;
}
