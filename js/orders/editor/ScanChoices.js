import difference from 'lodash/difference';
import xor from 'lodash/xor';
import {useTranslation} from 'react-i18next';
import {listMeasurementSides} from '../../catalog/bodyRegions';
import {Banner, CardList, CheckRow, Section} from '../../components';
import {formatLimb} from '../../scans/scanLabels';
import {formatTimeOrDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {listMatchingScans} from './orderFormValues';

/** Chooses which of the evaluation's scans go to the lab. */
export function ScanChoices({editor}) {
  const {t} = useTranslation('orders');
  const now = useServices().clock.now();
  const scans = listMatchingScans(editor.evaluationScans, editor.catalogItem, editor.side);
  const linkedSides = scans.filter(({id}) => editor.linkedScanIds.includes(id)).map(({side}) => side);
  const unscannedSides = difference(listMeasurementSides(editor.catalogItem.bodyRegion, editor.side), linkedSides);

  if (scans.length === 0) {
    return null;
  }
  return (
    <Section title={t('scans')}>
      <CardList>
        {scans.map((scan) => (
          <CheckRow
            key={scan.id}
            title={formatLimb(t, scan)}
            subtitle={formatTimeOrDate(scan.capturedAt, now)}
            isChecked={editor.linkedScanIds.includes(scan.id)}
            onPress={() => editor.changeScans(xor(editor.linkedScanIds, [scan.id]))}
          />
        ))}
      </CardList>
      {unscannedSides.length > 0 && (
        <Banner
          tone="warning"
          message={t('editor.unscanned', {context: linkedSides.length > 0 ? unscannedSides[0] : undefined})}
        />
      )}
    </Section>
  );
}
