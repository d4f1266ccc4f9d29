export type Question = {
  title: string;
  message: string;
  acceptLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Puts a question on screen, and returns what takes it away. */
export type ShowQuestion = (
  question: Required<Question>,
  answer: (isAccepted: boolean) => void,
) => () => void;
