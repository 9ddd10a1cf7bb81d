import type { TestUser } from './server';

export async function deleteAccount(user: TestUser, totp?: string) {
  const { email } = user;
  await user.post('/auth/code', { email });
  return user.delete('/me', { email, code: '123456', totp });
}
