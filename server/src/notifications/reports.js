export async function notifySubmitted() {}
