import { v4 as createUuid } from 'uuid';

export interface SeededRandom {
  /** An integer from `minimum` to `maximum`, both included. */
  nextInteger(minimum: number, maximum: number): number;
  nextElement<Element>(elements: readonly Element[]): Element;
  nextUuid(): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same positive `seed` gives the same sequence on every JS engine. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed;

  function nextInteger(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + Math.floor((state / MODULUS) * (maximum - minimum + 1));
  }

  return {
    nextInteger,
    nextElement: (elements) => elements[nextInteger(0, elements.length - 1)]!,
    nextUuid: () => createUuid({ random: new Uint8Array(16).map(() => nextInteger(0, 255)) }),
  };
}
