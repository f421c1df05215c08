export async function fulfilReminders() {}
