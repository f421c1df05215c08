/** What a read-only role would hold: sight of everything, and no authority. */
export const SIGHT = ["seeAllAreas", "viewAnalytics"];

/** Gives a map from a user's id to the capabilities that the server grants them beside their role. */
export function grantsOn({ app }) {
  const grants = new Map();
  const { authenticate } = app;
  app.authenticate = async (request) => {
    const known = await authenticate(request);
    return { ...known, user: known.user && { ...known.user, grants: grants.get(known.user.id) } };
  };
  return grants;
}
