import qrcode from 'qrcode-terminal';

type Banner = {
  webUrl: string;
  phoneUrl: string;
  mailboxUrl?: string;
  logins: readonly { roleName: string; email: string }[];
};

const LABEL_WIDTH = 18;

function printRow(label: string, value: string): void {
  console.log(`  ${label.padEnd(LABEL_WIDTH)}${value}`);
}

export function printBanner({ webUrl, phoneUrl, mailboxUrl, logins }: Banner): void {
  console.log('\nFrontage is running. Scan this with Expo Go on a phone on the same network:\n');
  qrcode.generate(phoneUrl, { small: true });
  printRow('Web app', webUrl);
  printRow('Phone', phoneUrl);
  if (mailboxUrl) printRow('Mailbox', mailboxUrl);
  console.log('\nSign in with one of these addresses. Its code is printed here.\n');
  for (const { roleName, email } of logins) printRow(roleName, email);
  console.log('\nCtrl-C stops everything.\n');
}

export function printSignInCode(email: string, code: string): void {
  console.log(`Sign-in code for ${email}: ${code}`);
}

/** Resolves on Ctrl-C, on SIGTERM, or when the terminal closes. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}
