import Icon from './Icon';

const ICONS = {
  radio: { true: 'radiobox-marked', false: 'radiobox-blank' },
  checkbox: { true: 'checkbox-marked', false: 'checkbox-blank-outline' },
};

export default function SelectionMark({ role, isSelected }) {
  return (
    <Icon name={ICONS[role][isSelected]} size="lg" color={isSelected ? 'primary' : 'inputBorder'} />
  );
}
