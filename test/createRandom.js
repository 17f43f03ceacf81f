import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as uuidV4 } from 'uuid';

/** Returns random functions whose sequence depends only on the integer `seed`. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const getInteger = (min, max) => uniformInt(generator, min, max);

  return {
    /** Both bounds are inclusive. */
    getInteger,
    getNumber: (min, max) => min + uniformFloat64(generator) * (max - min),
    getBoolean: (probability) => uniformFloat64(generator) < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
    createUuid() {
      const words = Int32Array.from({ length: 4 }, () => generator.next());
      return uuidV4({ random: new Uint8Array(words.buffer) });
    },
  };
}
