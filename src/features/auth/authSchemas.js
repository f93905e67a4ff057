import { z } from 'zod';

import { createRequiredTextSchema, emailSchema, translateFieldError } from '../../utils/validation';

const MAX_PASSWORD_LENGTH = 200;

export const passwordSchema = z
  .string()
  .min(1, translateFieldError('required'))
  .max(MAX_PASSWORD_LENGTH, translateFieldError('tooLong', { maxLength: MAX_PASSWORD_LENGTH }));

export const newPasswordSchema = passwordSchema.min(8, translateFieldError('passwordTooShort'));

export const mailedCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^\d{8}$/, translateFieldError('mailedCodeFormat'));

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const signUpSchema = z.object({
  displayName: createRequiredTextSchema(),
  email: emailSchema,
  password: newPasswordSchema,
});

export const resetCodeRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  resetCode: mailedCodeSchema,
  newPassword: newPasswordSchema,
});
