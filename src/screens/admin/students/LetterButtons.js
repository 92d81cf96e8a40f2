import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import Field from '../../../components/Field';
import PrintButtons from '../../../components/PrintButtons';
import Row from '../../../components/Row';
import { useProfile } from '../../../contexts/ProfileContext';
import { renderRegistrationLetters } from '../../../printTemplates/registrationLetters';

export default function LetterButtons({ students }) {
  const { t } = useTranslation();
  const { school } = useProfile();
  return (
    <Field label={t('letters.label', { count: students.length })}>
      {students.length > 1 && (
        <Banner icon="file-outline" tone="warning" message={t('letters.singleSided')} />
      )}
      <Row gap="sm" wrap>
        <PrintButtons
          fileName={t('letters.fileName')}
          renderHtml={(options) => renderRegistrationLetters(t, school, students, options)}
        />
      </Row>
    </Field>
  );
}
