/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

/** Returns a copy of `values` in uniformly random order. */
export function shuffleValues<Value>(values: readonly Value[], random: RandomSource): Value[] {
  const remaining = [...values];
  return values.flatMap(() => remaining.splice(Math.floor(random() * remaining.length), 1));
}
