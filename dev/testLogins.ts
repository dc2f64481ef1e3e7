import { type Auth, signInWithEmailAndPassword } from 'firebase/auth';

/** Accounts that `npm run dev` seeds in the Auth emulator. */
export const TEST_LOGINS = {
  family: { uid: 'demo-family', email: 'family@turnus.test' },
  companion: { uid: 'demo-companion', email: 'companion@turnus.test' },
} as const;

export const TEST_PASSWORD = 'turnus-demo';

/** Signs in as `<loginName>@turnus.test`. Start then opens that account instead of creating one. */
export async function signInWithTestLogin(
  auth: Auth,
  loginName: string,
): Promise<void> {
  const email = `${loginName}@turnus.test`;
  await signInWithEmailAndPassword(auth, email, TEST_PASSWORD);
}
