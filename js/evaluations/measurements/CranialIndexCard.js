import {useTranslation} from 'react-i18next';

import {Card, DetailFields} from '../../components';
import {computeCranialIndexes} from './cranialIndexes';
import {parseEntry} from './measurementEntries';
import {findMeasurement} from './measurementRules';

/** Shows the indexes derived from head measurements; renders nothing until one can be computed. */
export function CranialIndexCard({entries}) {
  const {t} = useTranslation('evaluations');
  const indexes = computeCranialIndexes((key) => parseEntry(findMeasurement(entries, key, 'na')).valueMm);
  const fields = Object.entries(indexes)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => ({label: t(`measurements.${name}`), value: `${value}%`}));

  if (fields.length === 0) {
    return null;
  }
  return (
    <Card isPadded>
      <DetailFields fields={fields} />
    </Card>
  );
}
