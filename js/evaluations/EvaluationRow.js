import {useTranslation} from 'react-i18next';

import {Chip, ListRow, Row} from '../components';
import {PendingMark} from '../sync/PendingMark';
import {formatDate} from '../utilities/dates';

export function EvaluationRow({evaluation, onPress, trailing}) {
  const {t} = useTranslation('evaluations');
  const {createdAt, diagnoses, hasScan, isPending, side, status} = evaluation;
  const isDraft = status === 'draft';
  const hasSide = side !== null && side !== 'na';
  const [diagnosis] = diagnoses;

  return (
    <ListRow
      title={hasSide ? `${formatDate(createdAt)} · ${t(`common:side.${side}`)}` : formatDate(createdAt)}
      subtitle={diagnosis ? `${diagnosis.code} ${diagnosis.label}` : t('diagnoses.none')}
      icon={hasScan ? 'cube-scan' : 'tape-measure'}
      tone={isDraft ? 'neutral' : 'primary'}
      trailing={trailing}
      onPress={onPress}>
      {(isDraft || isPending) && (
        <Row>
          {isDraft && <Chip label={t('common:status.draft')} icon="pencil-outline" />}
          {isPending && <PendingMark />}
        </Row>
      )}
    </ListRow>
  );
}
