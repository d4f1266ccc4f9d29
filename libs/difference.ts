/** The entries of `changes` whose values are not those of `base`. */
export function difference<Fields extends object>(changes: Partial<Fields>, base: Fields) {
  const entries = Object.entries(changes).filter(
    ([field, value]) => value !== base[field as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

export const isEmpty = (fields: object) => Object.keys(fields).length === 0;
