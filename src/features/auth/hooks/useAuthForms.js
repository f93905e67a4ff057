import { useMutationForm } from '../../../hooks/useMutationForm';
import { signIn, signUp } from '../../../services/auth';
import { signInSchema, signUpSchema } from '../authSchemas';

export function useSignInForm() {
  return useMutationForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    mutationFn: signIn,
  });
}

export function useSignUpForm() {
  return useMutationForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    mutationFn: signUp,
  });
}
