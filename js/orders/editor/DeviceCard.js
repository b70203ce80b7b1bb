import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getBodyRegionIcon, listOrderSides} from '../../catalog/bodyRegions';
import {BottomSheet, Button, CardList, Icon, ListRow, Pills, SelectSheet, Text} from '../../components';
import {EvaluationRow} from '../../evaluations/EvaluationRow';
import {countRequiredMeasurements, findMeasurementProblems} from '../../evaluations/measurements/measurementRules';
import {formatShortDate} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {formatDeviceTitle} from '../orderText';

function EvaluationSummaryRow({editor, onPress}) {
  const {t} = useTranslation('orders');
  const now = useServices().clock.now();
  const {catalogItem, evaluation, side} = editor;
  const totalCount = countRequiredMeasurements(catalogItem, side);
  const missingCount = findMeasurementProblems(catalogItem, side, evaluation.measurements).length;
  const isComplete = evaluation.status === 'complete';
  const countText = t('editor.measurementCount', {presentCount: totalCount - missingCount, count: totalCount});
  return (
    <ListRow
      icon="tape-measure"
      tone={missingCount === 0 && isComplete ? 'primary' : 'warning'}
      title={t('editor.evaluationOf', {date: formatShortDate(evaluation.createdAt, now)})}
      subtitle={isComplete ? countText : t('editor.unfinishedEvaluation', {countText})}
      onPress={onPress}
    />
  );
}

/** The order's device, side and evaluation. */
export function DeviceCard({editor, references, isSideMissing, onOpenEvaluation}) {
  const {t} = useTranslation('orders');
  const [openSheet, setOpenSheet] = useState(null);
  const {catalogItem, evaluation, side} = editor;
  const sides = listOrderSides(catalogItem.bodyRegion, evaluation.side);
  const isSideValid = sides.includes(side);
  const devices = references.catalogItems.filter(
    (item) => !item.archivedAt && listOrderSides(item.bodyRegion, evaluation.side).length > 0,
  );
  const closeSheet = () => setOpenSheet(null);

  function selectEvaluation(selectedEvaluation) {
    closeSheet();
    if (selectedEvaluation.id !== evaluation.id) {
      editor.changeDevice({evaluation: selectedEvaluation});
    }
  }

  function selectDevice(catalogItemId) {
    if (catalogItemId !== catalogItem.id) {
      editor.changeDevice({catalogItem: devices.find(({id}) => id === catalogItemId)});
    }
  }

  function openEvaluation() {
    closeSheet();
    onOpenEvaluation?.();
  }

  return (
    <>
      <CardList>
        <ListRow
          icon={getBodyRegionIcon(catalogItem.bodyRegion)}
          title={formatDeviceTitle({deviceName: catalogItem.name, side}, t)}
          subtitle={t('editor.changeDevice')}
          onPress={() => setOpenSheet('device')}
        />
        {(sides.length > 1 || !isSideValid) && (
          <View style={styles.sides}>
            <Pills
              label={t('editor.side')}
              options={sides.map((value) => ({value, label: t(`common:side.${value}`)}))}
              value={side}
              onChange={(requestedSide) => requestedSide !== side && editor.changeDevice({requestedSide})}
            />
            {!isSideValid && (
              <Text variant="caption" color={isSideMissing ? 'error' : 'warning'}>
                {t('editor.errors.sideMismatch')}
              </Text>
            )}
          </View>
        )}
        <EvaluationSummaryRow
          editor={editor}
          onPress={references.evaluations.length > 1 ? () => setOpenSheet('evaluation') : openEvaluation}
        />
      </CardList>
      <SelectSheet
        isVisible={openSheet === 'device'}
        onClose={closeSheet}
        title={t('editor.device')}
        options={devices.map(({id, name, bodyRegion}) => ({
          value: id,
          label: name,
          icon: getBodyRegionIcon(bodyRegion),
        }))}
        value={catalogItem.id}
        onSelect={selectDevice}
      />
      <BottomSheet
        isVisible={openSheet === 'evaluation'}
        onClose={closeSheet}
        title={t('editor.linkedEvaluation')}
        footer={<Button label={t('editor.editMeasurements')} variant="secondary" onPress={openEvaluation} />}>
        <CardList>
          {references.evaluations.map((choice) => (
            <EvaluationRow
              key={choice.id}
              evaluation={choice}
              onPress={() => selectEvaluation(choice)}
              trailing={
                <Icon
                  name={choice.id === evaluation.id ? 'radiobox-marked' : 'radiobox-blank'}
                  color="primary"
                  size={24}
                />
              }
            />
          ))}
        </CardList>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({sides: {padding: 14, gap: 8}});
