import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useCatalogItems} from '../catalog/catalogQueries';
import {Button, CardList, QueryState, Screen, ScrollBody, Section} from '../components';
import {usePatientEvaluations} from '../evaluations/evaluationQueries';
import {EvaluationRow} from '../evaluations/EvaluationRow';
import {usePatient} from '../patients/patientQueries';
import {formatPatientName} from '../patients/patientText';

/** Offers the patient's evaluations as the basis of a new order. A patient with none goes straight to a new one. */
export function OrderStartScreen({navigation, route}) {
  const {t} = useTranslation('orders');
  const {patientId} = route.params;
  const {data: patient} = usePatient(patientId);
  const query = usePatientEvaluations(patientId);
  const {data: catalogItems = []} = useCatalogItems();
  const hasNoEvaluations = query.data?.length === 0;

  useEffect(() => {
    if (hasNoEvaluations) {
      navigation.replace('Evaluation', {patientId});
    }
  }, [hasNoEvaluations, navigation, patientId]);

  function openEvaluation({id, status, catalogItemIds}) {
    const isOrderable = catalogItems.some((item) => item.id === catalogItemIds[0] && !item.archivedAt);
    if (status === 'complete' && catalogItemIds.length === 1 && isOrderable) {
      navigation.replace('OrderEditor', {evaluationId: id, catalogItemId: catalogItemIds[0]});
    } else {
      navigation.replace('Evaluation', {evaluationId: id});
    }
  }

  return (
    <Screen
      title={t('newOrder')}
      subtitle={patient ? formatPatientName(patient) : undefined}
      leading="close"
      footer={
        <Button
          label={t('patients:detail.newEvaluation')}
          icon="plus"
          onPress={() => navigation.replace('Evaluation', {patientId})}
        />
      }>
      <QueryState query={query}>
        {(evaluations) =>
          evaluations.length > 0 && (
            <ScrollBody>
              <Section title={t('start.evaluations')} footnote={t('start.footnote')}>
                <CardList>
                  {evaluations.map((evaluation) => (
                    <EvaluationRow
                      key={evaluation.id}
                      evaluation={evaluation}
                      onPress={() => openEvaluation(evaluation)}
                    />
                  ))}
                </CardList>
              </Section>
            </ScrollBody>
          )
        }
      </QueryState>
    </Screen>
  );
}
