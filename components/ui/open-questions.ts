const cancels = new Set<() => void>();

/** Lets `cancelQuestions` reach a question, until the returned function is called. */
export function trackQuestion(cancel: () => void): () => void {
  cancels.add(cancel);
  return () => void cancels.delete(cancel);
}

/** Answers every open question and choice with Cancel. A later tap on one counts for nothing. */
export function cancelQuestions(): void {
  cancels.forEach((cancel) => cancel());
}
