import {useTranslation} from 'react-i18next';
import {Section} from '../../components';
import {useRecord} from '../../storage/queryHooks';
import {CodeCard} from '../CodeCard';

/** A lab's own code, which practices enter to link it. */
export function LabCodeSection({clinicId}) {
  const {t} = useTranslation('clinic');
  const {data: clinic} = useRecord('clinic', clinicId);
  if (!clinic?.labCode) {
    return null;
  }
  return (
    <Section title={t('fields.labCode')}>
      <CodeCard
        code={clinic.labCode}
        message={t('labs.ownCodeMessage')}
        shareText={t('labs.shareText', {labName: clinic.name, labCode: clinic.labCode})}
      />
    </Section>
  );
}
