import accounts from '../accounts.json' with { type: 'json' };

export function printLogins(): void {
  const emailWidth = Math.max(...accounts.map(({ email }) => email.length));
  const passwordWidth = Math.max(...accounts.map(({ password }) => password.length));
  console.log('\nLogins');
  for (const { email, password, role, site_name } of accounts) {
    console.log(
      `  ${email.padEnd(emailWidth)}  ${password.padEnd(passwordWidth)}  ${role}, ${site_name}`,
    );
  }
}
