import {useTranslation} from 'react-i18next';

import {Banner, ScrollBody} from '../../components';
import {useServices} from '../../utilities/ServicesContext';
import {StepHeading} from './StepHeading';

export function ScanStep({form: {devices}}) {
  const {t} = useTranslation('evaluations');
  const {scanner} = useServices();
  return (
    <ScrollBody gap={16}>
      <StepHeading step="scan" devices={devices} />
      {!scanner.isSupported() && <Banner icon="cube-off-outline" message={t('scan.noSensor')} />}
    </ScrollBody>
  );
}
