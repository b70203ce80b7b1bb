import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Avatar,
  Card,
  DetailFields,
  Divider,
  IconButton,
  Pills,
  Row,
  ScrollBody,
  Stack,
  Text,
  TextField,
} from '../../components';
import {formatPatientName} from '../../patients/patientText';
import {formatDate} from '../../utilities/dates';
import {parseDecimal} from '../../utilities/numbers';
import {getInitials} from '../../utilities/text';
import {MAX_WEIGHT_KG} from '../evaluationForm';
import {ACTIVITY_LEVELS} from '../evaluationLevels';
import {StepHeading} from './StepHeading';

const POUNDS_PER_KILOGRAM = 2.20462;

export function PatientStep({form: {values, changeValues}, errors, inputsById, patient}) {
  const {t} = useTranslation('evaluations');
  const navigation = useNavigation();
  const weightKg = parseDecimal(values.weightText).value;

  return (
    <ScrollBody gap={16}>
      <StepHeading step="patient" />
      <Card isPadded>
        <Stack>
          <Row gap={12}>
            <Avatar initials={getInitials(patient.firstName, patient.lastName)} size={52} />
            <Text variant="heading" style={styles.name}>
              {formatPatientName(patient)}
            </Text>
            <IconButton
              icon="pencil-outline"
              color="primary"
              label={t('patient.edit')}
              onPress={() => navigation.navigate('PatientForm', {patientId: patient.id})}
            />
          </Row>
          <Divider />
          <DetailFields
            fields={[
              {label: t('patient.dob'), value: formatDate(patient.dob)},
              {label: t('patient.sex'), value: t(`common:sex.${patient.sex}`)},
              {label: t('patient.mrn'), value: patient.mrn},
              {label: t('patient.payer'), value: patient.payer},
              {label: t('patient.allergies'), value: patient.materialAllergies, isWide: true},
            ]}
          />
        </Stack>
      </Card>
      <TextField
        ref={(input) => {
          inputsById.set('weightText', input);
        }}
        label={t('patient.weight')}
        isOptional
        suffix="kg"
        inputMode="decimal"
        enterKeyHint="done"
        autoComplete="off"
        maxLength={7}
        value={values.weightText}
        onChangeText={(weightText) => changeValues({weightText})}
        hint={
          weightKg > 0
            ? t('patient.weightInPounds', {pounds: Math.round(weightKg * POUNDS_PER_KILOGRAM)})
            : t('patient.weightHint')
        }
        error={errors.weightText && t(`feedback.${errors.weightText}`, {max: MAX_WEIGHT_KG})}
      />
      <Stack gap={6}>
        <Pills
          label={t('patient.activityLevel')}
          options={ACTIVITY_LEVELS.map((level) => ({value: level, label: level}))}
          value={values.activityLevel}
          onChange={(level) => changeValues({activityLevel: level === values.activityLevel ? null : level})}
        />
        <Text variant="caption" color="secondaryText" style={styles.hint}>
          {values.activityLevel ? t(`activityLevels.${values.activityLevel}`) : t('patient.activityLevelHint')}
        </Text>
      </Stack>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({name: {flex: 1}, hint: {paddingHorizontal: 4}});
