import accounts from '../../dev/accounts.json' with { type: 'json' };

type DemoAccount = (typeof accounts)[number];
export type Credentials = Pick<DemoAccount, 'email' | 'password'>;

export const [OPERATOR, SECOND_OPERATOR, SUPERVISOR, OTHER_SITE_OPERATOR] = accounts as [
  DemoAccount,
  DemoAccount,
  DemoAccount,
  DemoAccount,
];
