import { z } from 'zod';

import { limits } from './limits';

/** A to Z and 2 to 9, without I, L and O, which pass for 1 and 0. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export type CodeKind = 'plan' | 'friend';

export const codeLengths: Record<CodeKind, number> = { plan: 6, friend: 8 };

const linkStarts: Record<CodeKind, string> = {
  plan: 'yeswhere://join/',
  friend: 'yeswhere://friend/',
};

export function codeLink(kind: CodeKind, code: string): string {
  return linkStarts[kind] + code;
}

export function codeInLink(kind: CodeKind, text: string): string | undefined {
  return new RegExp(`${linkStarts[kind]}([a-z0-9]+)`, 'i').exec(text)?.[1]?.toUpperCase();
}

/** Reads a code as people type it, or out of the link in a pasted message. */
function tidyCode(kind: CodeKind, text: string): string {
  return codeInLink(kind, text) ?? text.replace(/[\s\p{P}\p{Cf}]/gu, '').toUpperCase();
}

function codeSchema(kind: CodeKind): z.ZodString {
  const hint = `A ${kind} code has ${codeLengths[kind]} letters and numbers.`;
  return z
    .string()
    .max(limits.pastedCodeLength, { error: hint, abort: true })
    .overwrite((text) => tidyCode(kind, text))
    .regex(new RegExp(`^[A-Z0-9]{${codeLengths[kind]}}$`), hint);
}

export const planCodeSchema = codeSchema('plan');
export const friendCodeSchema = codeSchema('friend');
