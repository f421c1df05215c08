/** The parts of a phone that tests can set and read. `setup.js` puts them behind the Expo modules. */
export const device = {
  keychain: new Map(),
  networkListeners: new Set(),
  connected: true,
  language: "en",
  link: null,

  /** Only what the phone reports. To make requests fail too, use `setOffline`. */
  setConnected(connected) {
    device.connected = connected;
    for (const listener of device.networkListeners) listener({ isConnected: connected });
  },

  reset() {
    device.keychain.clear();
    Object.assign(device, { connected: true, language: "en", link: null });
  },
};
