import type { FormFields } from '@/libs/form';

export type DeadlineInputsProps = Pick<FormFields, 'date' | 'time'> & {
  isInvalid: boolean;
  onChange: (change: Partial<Pick<FormFields, 'date' | 'time'>>) => void;
};
