import {useTranslation} from 'react-i18next';

import {Button, CardList} from '../../components';
import {getMarkerState} from '../diagrams/diagramScene';
import {DiagramCard} from './DiagramCard';
import {MeasurementRow} from './MeasurementRow';

function selectGroupState({definitions}, fields) {
  const groupFields = fields.filter((field) => definitions.includes(field.definition));
  return {
    getFields: (key) => groupFields.filter((field) => field.key === key),
    focusedField: groupFields.find((field) => field.isFocused),
    errorKeys: groupFields.filter((field) => field.feedback?.tone === 'error').map((field) => field.key),
  };
}

/** A group's drawing, for the side being edited. An optional measurement is drawn once it has focus or a value. */
export function MeasurementGroupDiagram({group, fields, height}) {
  const {getFields, focusedField, errorKeys} = selectGroupState(group, fields);
  const isDrawn = ({key, isRequired}) =>
    isRequired || getFields(key).some((field) => field.isFocused || field.entry?.text);
  return (
    <DiagramCard
      bodyRegion={group.bodyRegion}
      side={focusedField?.side ?? group.sides[0]}
      measurementKeys={group.definitions.map((definition) => (isDrawn(definition) ? definition.key : null))}
      focusedKey={focusedField?.key}
      errorKeys={errorKeys}
      height={height}
    />
  );
}

/** A group's input rows, and a button that reveals its hidden optional measurements. */
export function MeasurementGroupFields({group, fields, unit, onExpand}) {
  const {t} = useTranslation('evaluations');
  const {getFields, focusedField, errorKeys} = selectGroupState(group, fields);
  return (
    <CardList>
      {group.definitions.map((definition, index) => (
        <MeasurementRow
          key={definition.key}
          definition={definition}
          markerIndex={index}
          markerState={getMarkerState(definition.key, focusedField?.key, errorKeys)}
          fields={getFields(definition.key)}
          unit={unit}
        />
      ))}
      {group.hiddenCount > 0 && (
        <Button
          label={t('measurements.showOptional', {count: group.hiddenCount})}
          icon="plus"
          variant="text"
          onPress={onExpand}
        />
      )}
    </CardList>
  );
}
