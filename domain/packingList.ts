import * as z from 'zod';
import { foldText, hasVisibleCharacter, normalizeLine } from './text';

const MAX_ITEM_NAME_LENGTH = 60;

/** The items that the insurer tells every patient to bring. */
export const REQUIRED_ITEM_IDS = [
  'referral',
  'identityCard',
  'testResults',
  'medication',
] as const;

/** Ignores case and diacritics. */
export function hasItemName(
  itemNames: readonly string[],
  name: string,
): boolean {
  return itemNames.map(foldText).includes(foldText(name));
}

/** Validates the name of a new item for a list that already holds `itemNames`. */
export function createItemNameSchema(
  itemNames: readonly string[],
): z.ZodString {
  return z
    .string()
    .overwrite(normalizeLine)
    .refine(hasVisibleCharacter, 'itemRequired')
    .max(MAX_ITEM_NAME_LENGTH, 'itemTooLong')
    .refine(name => !hasItemName(itemNames, name), 'itemDuplicate');
}
