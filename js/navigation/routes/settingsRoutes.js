import {ChangePasswordScreen} from '../../account/ChangePasswordScreen';
import {DeleteAccountScreen} from '../../account/DeleteAccountScreen';
import {DeviceSessionsScreen} from '../../account/DeviceSessionsScreen';
import {ClinicDetailsScreen} from '../../clinic/ClinicDetailsScreen';
import {LabsScreen} from '../../clinic/labs/LabsScreen';
import {LinkLabScreen} from '../../clinic/labs/LinkLabScreen';
import {InviteMemberScreen} from '../../clinic/members/InviteMemberScreen';
import {MembersScreen} from '../../clinic/members/MembersScreen';
import {DataExportScreen} from '../../dataTransfer/export/DataExportScreen';
import {PatientImportScreen} from '../../dataTransfer/import/PatientImportScreen';
import {FabricatorFormScreen} from '../../fabricators/FabricatorFormScreen';
import {FabricatorsScreen} from '../../fabricators/FabricatorsScreen';
import {AuditLogScreen} from '../../settings/audit/AuditLogScreen';
import {ProfileScreen} from '../../settings/ProfileScreen';

/** Stack screens by route name. */
export const settingsRoutes = {
  Profile: ProfileScreen,
  ChangePassword: ChangePasswordScreen,
  DeviceSessions: DeviceSessionsScreen,
  DeleteAccount: DeleteAccountScreen,
  ClinicDetails: ClinicDetailsScreen,
  Labs: LabsScreen,
  LinkLab: LinkLabScreen,
  Fabricators: FabricatorsScreen,
  FabricatorForm: FabricatorFormScreen,
};

/** Stack screens that exist only while the user is an admin. */
export const adminRoutes = {
  Members: MembersScreen,
  InviteMember: InviteMemberScreen,
  AuditLog: AuditLogScreen,
  PatientImport: PatientImportScreen,
  DataExport: DataExportScreen,
};
