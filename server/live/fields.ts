// The kinds of field that the chains' rows are made of. Any of them may come as a string or a number.

import { stripVTControlCharacters } from 'node:util';

import { dateSchema, LAST_MINUTE } from '@cinema/showtimes';
import { decode } from 'html-entities';
import { z } from 'zod';

const MAX_TEXT_LENGTH = 300;

function cleanText(raw: string | number | boolean | null | undefined): string {
  return decode(stripVTControlCharacters(String(raw ?? '')))
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize('NFC')
    .trim();
}

/** Empty when the field is null or missing. */
export const optionalText = z
  .union([z.string().max(MAX_TEXT_LENGTH), z.number(), z.boolean()])
  .nullish()
  .transform(cleanText);

export const text = optionalText.pipe(z.string().min(1));

/** Codes and flags, such as `P013` or `Y`. */
export const optionalCode = optionalText.transform((value) => value.toUpperCase());

export const BRANCH_CODE = /^[A-Z\d]{1,12}$/;
export const branchCode = optionalCode.pipe(z.string().regex(BRANCH_CODE));

/** Null when the chain gives no usable number. */
export const count = optionalText.transform((value) => {
  const digits = value.replaceAll(',', '');
  return /^\d{1,5}$/.test(digits) ? Number(digits) : null;
});

/** `20270109` or `2027-01-09`. */
export const date = text
  .transform((value) => value.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
  .pipe(dateSchema);

const minutes = z
  .string()
  .regex(/^[0-3]?\d:?[0-5]\d$/)
  .transform((value) => parseInt(value.slice(0, -2), 10) * 60 + Number(value.slice(-2)));

/** `2450` or `24:50`, as minutes of the business date. */
export const startTime = text.pipe(minutes).pipe(z.number().max(LAST_MINUTE));
export const endTime = optionalText.transform((value) => value || null).pipe(minutes.nullable());

/** A chain may send null for an empty list. */
export const list = z
  .array(z.unknown())
  .nullable()
  .transform((rows) => rows ?? []);

export function toCompactDate(isoDate: string): string {
  return isoDate.replaceAll('-', '');
}
