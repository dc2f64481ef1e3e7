// Matches the `:line:column` that ends a stack frame (captured), or words joined by dashes or slashes.
const TOKEN_PATTERN =
  /(:\d+:\d+\)?$)|[\p{L}\p{N}]+(?: ?[\p{Pd}\u2212/] ?[\p{L}\p{N}]+)*/gmu;

/**
 * Replaces every token that contains a digit, because referral numbers and dates have no fixed format.
 * Stack frame positions are kept for symbolication.
 */
export function redactNumbers(text: string): string {
  return text.replace(TOKEN_PATTERN, (token, framePosition?: string) =>
    framePosition === undefined && /\p{N}/u.test(token) ? '[redacted]' : token,
  );
}
