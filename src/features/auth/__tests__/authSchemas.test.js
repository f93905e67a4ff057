import { passwordResetSchema } from '../authSchemas';

test.each(['1234 5678', '1234\u00a05678', ' 12 34 56 78 '])(
  'the reset code %p is accepted',
  (resetCode) => {
    const values = passwordResetSchema.parse({ resetCode, newPassword: 'a new password' });

    expect(values.resetCode).toBe('12345678');
  },
);
