import countBy from 'lodash/countBy';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components';
import {MeasurementList} from '../viewer/MeasurementList';

const KINDS = ['circumference', 'length'];

/** The template's measurements, in a tab for each kind. The tab follows the selected measurement. */
export function MeasurementPicker({definitions, measurements, activeKey, focusedKey, onSelect}) {
  const {t} = useTranslation('scans');
  const countsByKind = countBy(definitions, 'kind');
  const {kind} = definitions.find(({key}) => key === (activeKey ?? focusedKey)) ?? definitions[0];
  const findMeasurement = (key) => measurements.find((measurement) => measurement.key === key);

  function getStatus({key, isRequired}) {
    if (findMeasurement(key)) {
      return t('measure.tapSecondPoint');
    }
    if (key === activeKey) {
      return t(kind === 'circumference' ? 'measure.tapScan' : 'measure.tapFirstPoint');
    }
    return isRequired ? '' : t('measure.optional');
  }

  function selectKind(selectedKind) {
    const candidates = definitions.filter((definition) => definition.kind === selectedKind);
    onSelect((candidates.find(({key, isRequired}) => isRequired && !findMeasurement(key)) ?? candidates[0]).key);
  }

  const rows = definitions
    .filter((definition) => definition.kind === kind)
    .map((definition) => {
      const {valueMm, problem} = findMeasurement(definition.key) ?? {};
      return {...definition, valueMm, problem, status: getStatus(definition)};
    });
  return (
    <>
      {KINDS.every((value) => countsByKind[value]) && (
        <SegmentedControl
          aria-label={t('measure.kindLabel')}
          options={KINDS.map((value) => ({value, label: t(`measure.kinds.${value}`)}))}
          value={kind}
          onChange={selectKind}
        />
      )}
      <MeasurementList
        rows={rows}
        rowCapacity={Math.max(...Object.values(countsByKind))}
        selectedKey={activeKey}
        onSelect={onSelect}
      />
    </>
  );
}
