import without from 'lodash/without';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import fieldLimits from '../../api/generated/fieldLimits.json';
import {Banner, FieldFrame, Pills, ScrollBody, SelectField, Stack, Text} from '../../components';
import {DiagnosisList} from '../diagnoses/DiagnosisList';
import {DiagnosisPicker} from '../diagnoses/DiagnosisPicker';
import {getDiagnosisSide} from '../diagnoses/diagnosisSide';
import {findDevices, needsSide} from '../evaluationForm';
import {AMPUTATION_LEVELS, BODY_SEGMENTS, suggestLevel} from '../evaluationLevels';
import {StepHeading} from './StepHeading';

const LIMB_SIDES = ['left', 'right', 'bilateral'];

export function DiagnosisStep({form: {values, devices, changeValues}, errors, inputsById, catalogItems}) {
  const {t} = useTranslation('evaluations');
  const {diagnoses, side, level, catalogItemIds} = values;
  const availableItems = catalogItems.filter((item) => !item.archivedAt || catalogItemIds.includes(item.id));
  const createLevelOptions = (levels, description) =>
    levels.map((value) => ({value, label: t(`levels.${value}`), description}));

  // Pills cannot take focus, so the stepper reveals their errors by scrolling.
  function registerScrollTargets(scrollView) {
    inputsById.set('side', scrollView && {focus: () => scrollView.scrollTo({y: 0})});
    inputsById.set('catalogItemIds', scrollView && {focus: () => scrollView.scrollToEnd()});
  }

  function addDiagnosis(diagnosis) {
    changeValues({diagnoses: [...diagnoses, diagnosis], side: side ?? getDiagnosisSide(diagnosis)});
  }

  function changeDevices(nextIds) {
    const nextDevices = findDevices(catalogItems, nextIds);
    const limbSide = side === 'na' ? null : side;
    const isLevelChosenByUser = level !== suggestLevel(devices) && level !== '';
    changeValues({
      catalogItemIds: nextIds,
      side: needsSide(nextDevices) ? limbSide : 'na',
      level: isLevelChosenByUser ? level : suggestLevel(nextDevices),
    });
  }

  return (
    <ScrollBody ref={registerScrollTargets} gap={16}>
      <StepHeading step="diagnosis" />
      <Stack gap={8}>
        {diagnoses.length < fieldLimits.EvaluationInput.diagnoses.maxItems && (
          <DiagnosisPicker side={side} selectedCodes={diagnoses.map(({code}) => code)} onSelect={addDiagnosis} />
        )}
        {diagnoses.length > 0 && (
          <DiagnosisList
            diagnoses={diagnoses}
            side={side}
            onRemove={(diagnosis) => changeValues({diagnoses: without(diagnoses, diagnosis)})}
          />
        )}
      </Stack>
      {needsSide(devices) ? (
        <Pills
          label={t('diagnosis.side')}
          options={LIMB_SIDES.map((value) => ({value, label: t(`common:side.${value}`)}))}
          value={side}
          onChange={(nextSide) => changeValues({side: nextSide})}
          error={errors.side && t(`feedback.${errors.side}`)}
        />
      ) : (
        <FieldFrame label={t('diagnosis.side')}>
          <Text color="secondaryText" style={styles.noSide}>
            {t('diagnosis.noSide')}
          </Text>
        </FieldFrame>
      )}
      {availableItems.length === 0 && <Banner tone="warning" message={t('diagnosis.emptyCatalog')} />}
      <Pills
        label={t('diagnosis.devices')}
        isMultiple
        options={availableItems.map((item) => ({value: item.id, label: item.name}))}
        value={catalogItemIds}
        onChange={changeDevices}
        error={errors.catalogItemIds && t(`feedback.${errors.catalogItemIds}`)}
      />
      <SelectField
        label={t('diagnosis.level')}
        placeholder={t('diagnosis.chooseLevel')}
        options={[
          ...createLevelOptions(BODY_SEGMENTS, t('diagnosis.segment')),
          ...createLevelOptions(AMPUTATION_LEVELS, t('diagnosis.amputationLevel')),
        ]}
        value={level}
        onChange={(nextLevel) => changeValues({level: nextLevel})}
      />
    </ScrollBody>
  );
}

// As tall as the pills that it replaces, so the devices below do not move when one is chosen.
const styles = StyleSheet.create({noSide: {paddingVertical: 9, paddingHorizontal: 4}});
