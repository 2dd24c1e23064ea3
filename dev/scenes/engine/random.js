import { SimpleFaker } from '@faker-js/faker';

/** A generator whose sequence depends only on `seed`, a number or a string. */
export function createRandom(seed) {
  const faker = new SimpleFaker();
  faker.seed([...Buffer.from(String(seed))]);
  return {
    float: (min, max) => faker.number.float({ min, max }),
    integer: (min, max) => faker.number.int({ min, max }),
    boolean: (probability = 0.5) => faker.datatype.boolean(probability),
    pick: (values) => faker.helpers.arrayElement(values),
  };
}
