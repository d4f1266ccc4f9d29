import type { Draft } from '@/libs/draft';

export type DeadlineInputsProps = Pick<Draft, 'date' | 'time'> & {
  isInvalid: boolean;
  onChange: (change: Partial<Pick<Draft, 'date' | 'time'>>) => void;
};
