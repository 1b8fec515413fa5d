import { z } from 'zod';

export const CODE_DIGIT_COUNT = 6;
export const MAX_DISPLAY_NAME_LENGTH = 80;
const MIN_PASSWORD_LENGTH = 8;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters, and not only digits.`;

// Looser than `z.email()`, which refuses international domain names. The server validates in full.
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email address, such as name@example.com');

export const displayNameSchema = z.string().trim().min(1, 'Enter your name');

export const currentPasswordSchema = z.string().min(1, 'Enter your password');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);

export const codeSchema = z
  .string()
  .length(CODE_DIGIT_COUNT, `Enter the ${CODE_DIGIT_COUNT} digits from the email`);
