import { validateRequired } from '../validators';
import TextField from './TextField';

export default function CodeField(props) {
  return (
    <TextField
      validate={validateRequired}
      autoComplete="off"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
