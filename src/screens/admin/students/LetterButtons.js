import { useTranslation } from 'react-i18next';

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
      <Row gap="sm" wrap>
        <PrintButtons
          fileName={t('letters.fileName')}
          renderHtml={() => renderRegistrationLetters(t, school, students)}
        />
      </Row>
    </Field>
  );
}
