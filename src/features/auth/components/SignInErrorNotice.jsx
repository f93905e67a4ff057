import { ErrorNotice, Notice } from '../../../components';

/** At sign-in, "unauthorized" means wrong credentials instead of an expired session. */
export function SignInErrorNotice({ error, wrongCredentialsMessage }) {
  if (error?.code === 'unauthorized') return <Notice message={wrongCredentialsMessage} />;
  return <ErrorNotice error={error} />;
}
