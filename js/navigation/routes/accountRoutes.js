import {CreateAccountScreen} from '../../account/CreateAccountScreen';
import {DeleteAccountScreen} from '../../account/DeleteAccountScreen';
import {ForgotPasswordScreen} from '../../account/ForgotPasswordScreen';
import {ResetPasswordScreen} from '../../account/ResetPasswordScreen';
import {SignInScreen} from '../../account/SignInScreen';
import {AwaitingApprovalScreen} from '../../clinic/onboarding/AwaitingApprovalScreen';
import {ChooseClinicScreen} from '../../clinic/onboarding/ChooseClinicScreen';
import {CreateClinicScreen} from '../../clinic/onboarding/CreateClinicScreen';
import {JoinClinicScreen} from '../../clinic/onboarding/JoinClinicScreen';
import {MembershipEndedScreen} from '../../clinic/onboarding/MembershipEndedScreen';

/** The stack screens of each access state before Home. The first screen of each is its initial route. */
export const routesByAccessState = {
  signedOut: {
    SignIn: SignInScreen,
    CreateAccount: CreateAccountScreen,
    ForgotPassword: ForgotPasswordScreen,
    ResetPassword: ResetPasswordScreen,
  },
  noMembership: {
    ChooseClinic: ChooseClinicScreen,
    JoinClinic: JoinClinicScreen,
    CreateClinic: CreateClinicScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  pending: {AwaitingApproval: AwaitingApprovalScreen, DeleteAccount: DeleteAccountScreen},
  removed: {MembershipEnded: MembershipEndedScreen, DeleteAccount: DeleteAccountScreen},
};
