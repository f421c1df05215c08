/** Starts every key of what one user keeps on this device for one server. */
export const storagePrefix = ({ server, userId }) => `osr:${server}:${userId}:`;

export const cacheKey = (session) => `${storagePrefix(session)}cache`;
