/* expo-task-manager and expo-background-task, written from their source. Tests use `scheduler`. */

const defined = new Map();
const registered = new Map();
beforeEach(() => registered.clear());

export const scheduler = {
  /** The options of each task that the app has asked the system to run. */
  registered: () => [...registered.values()],
  /** Runs them as the system does, and gives their results. */
  wake: () => Promise.all([...registered.keys()].map((name) => defined.get(name)({}))),
};

export const taskManager = { defineTask: (name, work) => void defined.set(name, work) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name, options) {
    if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
    registered.set(name, options);
  },
};
