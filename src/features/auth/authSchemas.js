import { z } from 'zod';

import { createRequiredTextSchema, emailSchema, translateFieldError } from '../../utils/validation';

const MAX_PASSWORD_LENGTH = 200;

const passwordSchema = z
  .string()
  .min(1, translateFieldError('required'))
  .max(MAX_PASSWORD_LENGTH, translateFieldError('tooLong', { maxLength: MAX_PASSWORD_LENGTH }));

const newPasswordSchema = passwordSchema.min(8, translateFieldError('passwordTooShort'));

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const signUpSchema = z.object({
  displayName: createRequiredTextSchema(),
  email: emailSchema,
  password: newPasswordSchema,
});
