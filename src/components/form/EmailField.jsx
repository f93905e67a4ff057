import { TextField } from './TextField';

export function EmailField(props) {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}
