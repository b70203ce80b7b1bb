import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {MEASUREMENT_UNITS} from '../../catalog/measurementUnits';
import {Banner, Inset, ScrollBody, SegmentedControl} from '../../components';
import {usePatientEvaluations} from '../evaluationQueries';
import {CranialIndexCard} from '../measurements/CranialIndexCard';
import {createMeasurementGroups, listMeasurementFields} from '../measurements/measurementGroups';
import {MeasurementGroupDiagram, MeasurementGroupFields} from '../measurements/MeasurementGroupViews';
import {findMeasurement, findMeasurementProblems} from '../measurements/measurementRules';
import {listPreviousMeasurements} from '../measurements/previousMeasurements';
import {useMeasurementFields} from '../measurements/useMeasurementFields';
import {useMeasurementUnit} from '../measurements/useMeasurementUnit';
import {StepHeading} from './StepHeading';

// On a shorter window, a pinned drawing and the keyboard would leave no room for the focused input.
const MIN_HEIGHT_FOR_PINNED_DIAGRAM = 800;
const COMPACT_DIAGRAM_HEIGHT = 128;

function listNeededFields(order, devices) {
  const orderedDevice = devices.find((device) => device.id === order?.catalogItemId);
  return orderedDevice ? findMeasurementProblems(orderedDevice, order.side, []) : [];
}

export function MeasurementStep({form: {values, devices, changeValues}, inputsById, evaluation, order}) {
  const {t} = useTranslation('evaluations');
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const {height, fontScale} = useWindowDimensions();
  const [unit, setUnit] = useMeasurementUnit();
  const [expandedRegions, setExpandedRegions] = useState([]);
  const {data: patientEvaluations = []} = usePatientEvaluations(evaluation.patientId);

  const groups = createMeasurementGroups(devices, values.side).map((group) => {
    const isVisible = ({key, isRequired}) =>
      isRequired ||
      expandedRegions.includes(group.bodyRegion) ||
      group.sides.some((side) => findMeasurement(values.entries, key, side));
    const definitions = group.definitions.filter(isVisible);
    return {...group, definitions, hiddenCount: group.definitions.length - definitions.length};
  });
  const fields = useMeasurementFields({
    fields: listMeasurementFields(groups),
    entries: values.entries,
    onEntriesChange: (entries) => changeValues({entries}),
    unit,
    neededFields: listNeededFields(order, devices),
    previousMeasurements: listPreviousMeasurements(patientEvaluations, evaluation.createdAt),
    inputsById,
  });

  function renderHeading() {
    const unitOptions = MEASUREMENT_UNITS.map((value) => ({value, label: value}));
    const unitControl = (
      <SegmentedControl
        isCompact
        aria-label={t('measurements.unit')}
        options={unitOptions}
        value={unit}
        onChange={setUnit}
      />
    );
    return <StepHeading step="measurements" devices={devices} action={unitControl} />;
  }

  function renderFields(group) {
    const onExpand = () => setExpandedRegions([...expandedRegions, group.bodyRegion]);
    return (
      <>
        <MeasurementGroupFields group={group} fields={fields} unit={unit} onExpand={onExpand} />
        {group.bodyRegion === 'head' && <CranialIndexCard entries={values.entries} />}
      </>
    );
  }

  if (groups.length === 1 && height / fontScale >= MIN_HEIGHT_FOR_PINNED_DIAGRAM) {
    return (
      <>
        <Inset>
          {!isKeyboardVisible && renderHeading()}
          <MeasurementGroupDiagram
            group={groups[0]}
            fields={fields}
            height={isKeyboardVisible ? COMPACT_DIAGRAM_HEIGHT : undefined}
          />
        </Inset>
        <ScrollBody>{renderFields(groups[0])}</ScrollBody>
      </>
    );
  }
  return (
    <ScrollBody>
      {renderHeading()}
      {groups.length === 0 && <Banner message={t('measurements.none')} />}
      {groups.map((group) => (
        <Fragment key={group.bodyRegion}>
          <MeasurementGroupDiagram group={group} fields={fields} />
          {renderFields(group)}
        </Fragment>
      ))}
    </ScrollBody>
  );
}
