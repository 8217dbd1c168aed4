/** The kind of network in a NetInfo state, or null for none. A phone that does not know may well be connected. */
export const networkOf = ({ isConnected, type }) =>
  isConnected === false && type !== 'unknown' ? null : type;
