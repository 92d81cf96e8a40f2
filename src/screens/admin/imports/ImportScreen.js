import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ImportInstructions from './ImportInstructions';
import ImportPreview from './ImportPreview';
import ActionBar from '../../../components/ActionBar';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Skeleton from '../../../components/Skeleton';
import SwitchRow from '../../../components/SwitchRow';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useAction } from '../../../hooks/useAction';
import { useFileImport } from '../../../hooks/useFileImport';
import { getMonth } from '../../../utils/dates';
import { describeFileError } from '../../../utils/importReport';

export default function ImportScreen({ navigation, route }) {
  const kind = route.name === 'ImportMenus' ? 'menus' : 'students';
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { selection, pick, applySelection } = useFileImport(kind);
  const [diningEnrolled, setDiningEnrolled] = useState(true);
  const { file, report, error } = selection ?? {};
  const changes = report ? [...report.created, ...report.updated] : [];
  const canImport = changes.length > 0 && report.errors.length === 0;

  const confirm = useAction(async () => {
    const { created, updated } = await applySelection({ diningEnrolled });
    showToast(t(`imports.${kind}.done`, { count: created.length + updated.length }));
    if (kind === 'menus') {
      navigation.popTo('Tabs', { screen: 'Menus', params: { month: getMonth(changes[0].date) } });
    } else {
      navigation.popTo('Students');
    }
  });

  return (
    <Screen>
      <Header title={t(`imports.${kind}.title`)} subtitle={file?.name ?? t('imports.subtitle')} />
      <ScrollContent>
        {error && (
          <Banner
            icon="file-alert-outline"
            tone="danger"
            title={t('imports.unreadable')}
            message={describeFileError(t, error)}
          />
        )}
        {(!file || error) && <ImportInstructions kind={kind} />}
        {file && !report && !error && <Skeleton />}
        {report?.errors.length > 0 && (
          <Banner icon="alert-circle-outline" tone="danger" message={t('imports.fixErrors')} />
        )}
        {report?.errors.length === 0 && changes.length === 0 && (
          <Banner icon="information-outline" message={t('imports.noChanges')} />
        )}
        {canImport && report.usesDiningDefault && (
          <Card isCompact>
            <SwitchRow
              title={t('imports.diningDefault')}
              subtitle={t('imports.diningDefaultHint')}
              value={diningEnrolled}
              onChange={setDiningEnrolled}
            />
          </Card>
        )}
        {report && <ImportPreview report={report} />}
      </ScrollContent>
      <ActionBar>
        <Button
          grow
          variant={canImport ? 'secondary' : 'primary'}
          label={t(file ? 'imports.chooseAnother' : 'imports.chooseFile')}
          isBusy={pick.isBusy}
          onPress={pick.run}
        />
        {canImport && (
          <Button grow label={t('imports.confirm')} isBusy={confirm.isBusy} onPress={confirm.run} />
        )}
      </ActionBar>
    </Screen>
  );
}
