/** Records the browser's own notifications, which a test cannot see or tap on the desktop. */
export const watchNotifications = (page) =>
  page.addInitScript(() => {
    window.rung = [];
    window.Notification = class extends Notification {
      constructor(...details) {
        super(...details);
        window.rung.push(this);
      }
    };
  });

export const rung = (page) => page.evaluate(() => window.rung.map(({ title }) => title));
