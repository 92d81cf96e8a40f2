import Select from '../../components/Select';
import { validateRequired } from '../validators';
import { useField } from './useField';

export default function SelectField({ form, name, ...selectProps }) {
  const { value, error, onChange } = useField(form, name, validateRequired);
  return <Select value={value} error={error} onChange={onChange} {...selectProps} />;
}
