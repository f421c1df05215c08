/** A phone's app is whole when it is installed, and is updated from outside. */
export const reloadIfReplaced = async () => {};
export const installUpdate = null;
