// Runs the server's own test support outside Jest, whose React Native globals it cannot live with.
// Functions cross to the parent as numbers, which the parent calls back by message.
import { createPlant } from "../../../server/test/support/plant.js";
import { startServer } from "../../../server/test/support/server.js";

const functions = [
  async (options) => {
    const server = await startServer(null, options);
    const { url, clock, guest, signIn, runJobs, close } = server;
    const printed = () => server.printed;
    const plant = (given) => createPlant(server, given);
    const breakDatabase = () => server.ctx.db.schema.dropTable("sessions").execute();
    return {
      breakDatabase,
      url,
      clock,
      guest,
      signIn,
      runJobs,
      close,
      printed,
      createPlant: plant,
    };
  },
];

const toWire = (key, value) =>
  typeof value === "function" ? { remote: functions.push(value) - 1 } : value;
const fromWire = (key, value) => (value?.remote === undefined ? value : functions[value.remote]);

process.on("disconnect", () => process.exit());
process.on("message", async (message) => {
  const { id, call, args } = JSON.parse(message, fromWire);
  try {
    process.send(JSON.stringify({ id, result: await call(...args) }, toWire));
  } catch (error) {
    process.send(JSON.stringify({ id, failure: error.message }));
  }
});
