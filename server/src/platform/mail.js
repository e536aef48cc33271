import { createTransport } from "nodemailer";

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** Sends plain text through the operator's SMTP server. Call it from a job, which retries. */
export function sendMail({ settings }, { to, subject, text }) {
  return createTransport({ url: settings.smtpUrl, ...TIMEOUTS }).sendMail({
    from: settings.mailFrom,
    to: { address: to },
    subject,
    text,
  });
}
