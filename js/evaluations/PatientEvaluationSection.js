import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {CardList, ListRow, QueryState, Section, Skeleton} from '../components';
import {usePatientEvaluations} from './evaluationQueries';
import {EvaluationRow} from './EvaluationRow';

export function PatientEvaluationSection({patientId}) {
  const {t} = useTranslation('evaluations');
  const navigation = useNavigation();
  const evaluationsQuery = usePatientEvaluations(patientId);

  return (
    <Section title={t('list.title')}>
      <QueryState query={evaluationsQuery} skeleton={<Skeleton width="100%" height={68} radius={16} />}>
        {(evaluations) => (
          <CardList>
            {evaluations.length === 0 && (
              <ListRow
                title={t('list.emptyTitle')}
                subtitle={t('list.emptyMessage')}
                icon="tape-measure"
                tone="neutral"
              />
            )}
            {evaluations.map((evaluation) => (
              <EvaluationRow
                key={evaluation.id}
                evaluation={evaluation}
                onPress={() => navigation.navigate('Evaluation', {evaluationId: evaluation.id})}
              />
            ))}
          </CardList>
        )}
      </QueryState>
    </Section>
  );
}
