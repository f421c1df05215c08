import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

/**
 * A real SMTP server on loopback. `refusals` maps an address to the reply it is turned away
 * with, and `stop` and `start` make an outage. `options` are smtp-server's.
 */
export async function startMailServer(test, options) {
  const inbox = [];
  const refusals = new Map();
  let smtp;
  let port = 0;

  async function start() {
    smtp = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      onRcptTo({ address }, session, done) {
        const [, responseCode, words] = /^(\d+) (.*)/.exec(refusals.get(address)) ?? [];
        done(responseCode && Object.assign(new Error(words), { responseCode }));
      },
      async onData(stream, { envelope }, done) {
        const { from, subject, text } = await PostalMime.parse(await buffer(stream));
        const to = envelope.rcptTo.map(({ address }) => address).join();
        inbox.push({ sender: from.name, to, subject, text });
        done();
      },
      ...options,
    });
    // A client that distrusts the certificate hangs up.
    smtp.on("error", () => {});
    await once(smtp.listen(port, "127.0.0.1"), "listening");
    ({ port } = smtp.server.address());
  }
  const stop = () => new Promise((resolve) => smtp.close(resolve));

  await start();
  test?.after(stop);
  return { url: `smtp://127.0.0.1:${port}`, inbox, refusals, start, stop };
}
