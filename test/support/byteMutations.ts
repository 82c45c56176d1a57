import fc from 'fast-check';

type Mutation = (bytes: number[]) => void;

/** Copies of `original` with a few bytes overwritten, inserted, removed, repeated or cut off. */
export function createMutationArbitrary(original: Uint8Array): fc.Arbitrary<Uint8Array> {
  const offsetArbitrary = fc.nat(original.length - 1);
  const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0189-.eE<>/&"')));
  const mutationArbitrary = fc
    .tuple(offsetArbitrary, byteArbitrary, fc.nat(200))
    .chain(([offset, byte, length]) =>
      fc.constantFrom<Mutation>(
        (bytes) => bytes.splice(offset, 1, byte),
        (bytes) => bytes.fill(byte, offset, offset + 4),
        (bytes) => bytes.splice(offset, 0, byte),
        (bytes) => bytes.splice(offset, length),
        (bytes) => bytes.splice(offset, 0, ...bytes.slice(offset, offset + length)),
        (bytes) => bytes.splice(offset),
      ),
    );
  return fc.array(mutationArbitrary, { minLength: 1, maxLength: 6 }).map((mutations) => {
    const bytes = [...original];
    for (const mutate of mutations) mutate(bytes);
    return new Uint8Array(bytes);
  });
}
