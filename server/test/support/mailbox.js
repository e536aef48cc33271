import { EventEmitter, once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on a loopback port that keeps what it is sent. */
export async function startMailbox() {
  const messages = [];
  const arrivals = new EventEmitter();
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      messages.push({
        to: envelope.rcptTo[0].address,
        subject,
        text,
        code: text.match(/\d{8}/)?.[0],
      });
      arrivals.emit("message");
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    /** Waits for the next unread message to this address whose subject matches. */
    async take(address, subject = /./) {
      const position = () => messages.findIndex((m) => m.to === address && subject.test(m.subject));
      while (position() < 0) await once(arrivals, "message");
      return messages.splice(position(), 1)[0];
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
