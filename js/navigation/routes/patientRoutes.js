import {PatientEvaluationSection} from '../../evaluations/PatientEvaluationSection';
import {PatientOrderSection} from '../../orders/PatientOrderSection';
import {PatientDetailScreen} from '../../patients/PatientDetailScreen';
import {PatientFormScreen} from '../../patients/PatientFormScreen';
import {PatientPickerScreen} from '../../patients/PatientPickerScreen';
import {RecentlyDeletedScreen} from '../../patients/RecentlyDeletedScreen';

function PatientDetailRoute(props) {
  const {patientId} = props.route.params;
  return (
    <PatientDetailScreen {...props}>
      <PatientOrderSection patientId={patientId} />
      <PatientEvaluationSection patientId={patientId} />
    </PatientDetailScreen>
  );
}

/** Stack screens by route name. */
export const patientRoutes = {
  PatientDetail: PatientDetailRoute,
  PatientForm: PatientFormScreen,
  PatientPicker: PatientPickerScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
};
