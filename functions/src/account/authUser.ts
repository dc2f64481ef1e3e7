import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

function ignoreUserNotFound(error: unknown): undefined {
  if (
    error instanceof FirebaseAuthError &&
    error.code === 'auth/user-not-found'
  ) {
    return undefined;
  }
  throw error;
}

/** An ID token outlives its user by up to an hour, so a valid token does not prove this. */
export async function isAuthUserActive(
  auth: Auth,
  userId: string,
): Promise<boolean> {
  const authUser = await auth.getUser(userId).catch(ignoreUserNotFound);
  return authUser !== undefined && !authUser.customClaims?.isDeletionPending;
}

/** Uses a claim: a disabled user could not refresh the token that a repeated deletion needs. */
export async function markAuthUserForDeletion(
  auth: Auth,
  userId: string,
): Promise<void> {
  await auth
    .setCustomUserClaims(userId, { isDeletionPending: true })
    .catch(ignoreUserNotFound);
}

export async function deleteAuthUser(
  auth: Auth,
  userId: string,
): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreUserNotFound);
}
