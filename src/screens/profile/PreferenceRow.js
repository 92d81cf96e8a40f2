import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import PickerSheet from '../../components/PickerSheet';
import { usePreferences } from '../../contexts/PreferencesContext';
import { useAction } from '../../hooks/useAction';

export default function PreferenceRow({ name, icon, values }) {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const selectValue = useAction((value) => updatePreferences({ [name]: value }));
  const getLabel = (value) => t(`profile.preferenceValues.${value}`);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={t(`profile.${name}`)}
        subtitle={getLabel(preferences[name])}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t(`profile.${name}`)}
          options={values.map((value) => ({ value, label: getLabel(value) }))}
          value={preferences[name]}
          onSelect={selectValue.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
