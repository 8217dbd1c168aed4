// NetInfo gives a browser that knows it is offline the type "unknown".
export const networkOf = ({ isConnected, type }) => (isConnected === false ? null : type);
