import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import fieldLimits from '../../api/generated/fieldLimits.json';
import {ScrollBody, TextField} from '../../components';
import {StepHeading} from './StepHeading';

export function NotesStep({form: {values, devices, changeValues}}) {
  const {t} = useTranslation('evaluations');
  return (
    <ScrollBody gap={16}>
      <StepHeading step="notes" devices={devices} />
      <TextField
        label={t('notes.label')}
        isOptional
        multiline
        inputStyle={styles.input}
        placeholder={t('notes.placeholder')}
        hint={t('notes.hint')}
        maxLength={fieldLimits.EvaluationInput.notes.maxLength}
        value={values.notes}
        onChangeText={(notes) => changeValues({notes})}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({input: {minHeight: 220}});
