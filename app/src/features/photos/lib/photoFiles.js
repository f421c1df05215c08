import { Directory, File, Paths } from "expo-file-system";

// Documents, since the system empties the cache when space runs low. The path is never stored:
// iOS moves an app's folder at each update.
const folder = () => new Directory(Paths.document, "photos");
const fileOf = (clientId) => new File(folder(), `${clientId}.jpg`);

/** Photos that the server does not have yet. `keep` takes what `shrinkPhoto` gives. */
export const photoFiles = {
  async keep(clientId, uri) {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(clientId));
  },
  /** An ArrayBuffer, or null if the photo is gone. */
  async read(clientId) {
    const file = fileOf(clientId);
    return file.exists ? file.arrayBuffer() : null;
  },
  list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name.split(".")[0]),
  uriOf: async (clientId) => fileOf(clientId).uri,
  remove: async (clientId) => fileOf(clientId).delete(),
};
