import * as z from 'zod';
import { foldText, normalizeLine } from './text';

const MIN_NICKNAME_LENGTH = 3;
const MAX_NICKNAME_LENGTH = 20;

// Tested against the normalised nickname. `admin` is anchored because "badminton" contains it.
const RESERVED_NICKNAME_PATTERN =
  /nfz|narodowyfundusz|moderat|^admin|administra|^turnus$|formerparticipant|byl[ya]uczestni/;

/** The comparison key: ignores case, diacritics, spaces and punctuation. */
export function normalizeNickname(nickname: string): string {
  return foldText(nickname).replace(/[^\p{L}\p{N}]/gu, '');
}

export const nicknameSchema = z
  .string('nicknameLength')
  .overwrite(normalizeLine)
  .min(MIN_NICKNAME_LENGTH, 'nicknameLength')
  .max(MAX_NICKNAME_LENGTH, 'nicknameLength')
  .refine(nickname => normalizeNickname(nickname) !== '', 'nicknameCharacters')
  .refine(
    nickname => !RESERVED_NICKNAME_PATTERN.test(normalizeNickname(nickname)),
    'nicknameReserved',
  );
