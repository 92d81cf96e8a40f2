import { useTranslation } from 'react-i18next';

import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

export default function SearchField({ value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={t('common.search')}
      placeholder={t('common.search')}
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      leading={<Icon name="magnify" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clear')}
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        )
      }
      onChangeText={onChangeText}
    />
  );
}
