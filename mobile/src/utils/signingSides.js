/** Both sides of a booking's contract, each with its signature on the current version, if any. */
export const signingSidesOf = ({ organizer, talent, contract }) =>
  Object.entries({ organizer: organizer.name, talent: talent.stageName }).map(([side, party]) => ({
    side,
    party,
    signature: contract.signatures.find((signature) => signature.side === side),
  }));
