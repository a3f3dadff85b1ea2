import { CODE_LIFE_MINUTES, MAIL_DEADLINE_MS, type Role, ROLE_LABELS } from '@mbi/domain';
import { createTransport } from 'nodemailer';

import { withDeadline } from './deadline';

const PRODUCT = 'Multi Branch Inventory';

export interface Invitation {
  email: string;
  companyName: string;
  inviter: string;
  role: Role;
}

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
  sendInvitation(invitation: Invitation): Promise<void>;
}

export const terminalMailer: Mailer = {
  sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  sendInvitation: async ({ email, companyName }) =>
    console.log(`${email} is invited to ${companyName}, and can accept after signing in.`),
};

interface SmtpSettings {
  smtpUrl: string;
  mailFrom?: string;
  publicUrl?: string;
}

export function smtpMailer(
  { smtpUrl, mailFrom, publicUrl }: SmtpSettings,
  deadlineMs = MAIL_DEADLINE_MS,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: deadlineMs,
    greetingTimeout: deadlineMs,
    socketTimeout: deadlineMs,
  });
  const domain = new URL(publicUrl ?? 'http://localhost').hostname;
  const from = mailFrom ?? { name: PRODUCT, address: `no-reply@${domain}` };
  const send = async (address: string, subject: string, lines: string[]): Promise<void> => {
    const mail = { from, to: { name: '', address }, subject, text: lines.join('\n\n') };
    // The transport's own time-outs are for each step, so a slow mail server could outlast them all.
    await withDeadline(transport.sendMail(mail), deadlineMs);
  };
  return {
    sendCode: (email, code) =>
      send(email, `${code} is your sign-in code`, [
        `Your sign-in code for ${PRODUCT} is ${code}.`,
        `It works once, for ${CODE_LIFE_MINUTES} minutes. If you did not ask for it, ignore this email.`,
      ]),
    sendInvitation: ({ email, companyName, inviter, role }) =>
      send(email, `Join ${companyName} on ${PRODUCT}`, [
        `${inviter} invited you to ${companyName}, with the role ${ROLE_LABELS[role]}.`,
        `To accept, sign in to ${publicUrl ?? PRODUCT} as ${email}.`,
      ]),
  };
}
