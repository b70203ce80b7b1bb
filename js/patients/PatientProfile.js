import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Banner, Button, Card, DetailFields, Row, Text, useSnackbar} from '../components';
import {PendingMark} from '../sync/PendingMark';
import {createCallUrl, createSmsUrl} from '../utilities/contactLinks';
import {formatDate} from '../utilities/dates';
import {useServices} from '../utilities/ServicesContext';
import {formatPatientName, formatPatientSummary, getPatientInitials} from './patientText';

export function PatientProfile({patient}) {
  const {t} = useTranslation('patients');
  const navigation = useNavigation();
  const {clock, links} = useServices();
  const {showError} = useSnackbar();
  const actions = [
    patient.phone && {
      label: t('detail.call'),
      icon: 'phone-outline',
      onPress: () => links.openUrl(createCallUrl(patient.phone)).catch(showError),
    },
    patient.phone && {
      label: t('detail.text'),
      icon: 'message-outline',
      onPress: () => links.openUrl(createSmsUrl(patient.phone)).catch(showError),
    },
    {
      label: t('common:actions.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('PatientForm', {patientId: patient.id}),
    },
  ].filter(Boolean);

  return (
    <>
      <Row gap={14}>
        <Avatar initials={getPatientInitials(patient)} size={64} />
        <View style={styles.identity}>
          <Text variant="heading" role="heading">
            {formatPatientName(patient)}
          </Text>
          <Text color="secondaryText">{formatPatientSummary(patient, clock.now(), t)}</Text>
          {patient.isPending && <PendingMark />}
        </View>
      </Row>
      <Row style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.icon} {...action} variant="secondary" size="small" style={styles.action} />
        ))}
      </Row>
      {patient.materialAllergies !== '' && (
        <Banner tone="warning" message={t('detail.allergies', {allergies: patient.materialAllergies})} />
      )}
      <Card isPadded>
        <DetailFields
          fields={[
            {label: t('fields.dob'), value: formatDate(patient.dob)},
            {label: t('fields.payer'), value: patient.payer},
            {label: t('fields.phone'), value: patient.phone, isWide: true},
            {label: t('fields.email'), value: patient.email, isWide: true},
            {label: t('fields.address'), value: patient.address, isWide: true},
            {label: t('fields.notes'), value: patient.notes, isWide: true},
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  identity: {flex: 1, gap: 2},
  actions: {flexWrap: 'wrap'},
  action: {flexGrow: 1},
});
