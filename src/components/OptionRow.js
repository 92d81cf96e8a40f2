import ListRow from './ListRow';
import SelectionMark from './SelectionMark';

export default function OptionRow({ role = 'radio', isSelected, ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={<SelectionMark role={role} isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
