import { graphemesOf, shorten } from '../text';
import { projectRules } from '../validation';

export const COPY_MARK = '(before restore)';

/** `name` with the mark after it, shortened as little as a name's limit allows. */
export function nameOfCopy(name: string): string {
  for (let count = graphemesOf(name).length; count > 0; count--) {
    const marked = `${shorten(name, count)} ${COPY_MARK}`;
    if (projectRules.shape.name.safeParse(marked).success) return marked;
  }
  return COPY_MARK;
}
