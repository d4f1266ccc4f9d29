import type { ReactNode } from 'react';

type Props = {
  /** The rows on screen are not those that the controls ask for. */
  isWaiting: boolean;
  children: ReactNode;
};

export function SearchProgress({ children }: Props) {
  return children;
}
