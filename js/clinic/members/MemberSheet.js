import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../account/session/sessionHooks';
import {Banner, BottomSheet, Button, ErrorBanner, RadioList, useSnackbar} from '../../components';
import {formatShortDate, formatTime} from '../../utilities/dates';
import {useServices} from '../../utilities/ServicesContext';
import {ROLES_BY_CLINIC_KIND} from '../clinicSchemas';
import {useMemberMutation} from './memberQueries';

function RoleChoice({clinicKind, value, onChange}) {
  const {t} = useTranslation('clinic');
  const options = ROLES_BY_CLINIC_KIND[clinicKind].map((role) => ({
    value: role,
    label: t(`common:role.${role}`),
    description: t(`roleDescription.${clinicKind}.${role}`),
  }));
  return <RadioList aria-label={t('members.role')} options={options} value={value} onChange={onChange} />;
}

function LastSyncBanner({lastSyncAt}) {
  const {t} = useTranslation('clinic');
  const now = useServices().clock.now();
  return lastSyncAt ? (
    <Banner
      tone="warning"
      icon="sync"
      title={t('members.lastSync', {date: formatShortDate(lastSyncAt, now), time: formatTime(lastSyncAt)})}
      message={t('members.unsentWork')}
    />
  ) : (
    <Banner tone="neutral" icon="sync-off" message={t('members.neverSynced')} />
  );
}

/** Approves or declines a pending member; sets an active member's role or removes them. */
export function MemberSheet({member, onClose}) {
  const {t} = useTranslation('clinic');
  const session = useSession();
  const {showSnackbar} = useSnackbar();
  const mutation = useMemberMutation(member.id);
  const [role, setRole] = useState(member.role ?? ROLES_BY_CLINIC_KIND[session.clinic.kind][0]);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const name = member.displayName;
  const isStale = ['status_conflict', 'not_found'].includes(mutation.error?.code);
  const errorBanner = isStale ? (
    <Banner tone="error" message={t('members.stale')} />
  ) : (
    <ErrorBanner error={mutation.error} />
  );

  /** Returns the props of a button that sends memberRequest, then closes the sheet and reports the result. */
  function createActionProps(action, memberRequest) {
    function handleSuccess() {
      onClose();
      showSnackbar(t(`members.${action}Done`, {name}));
    }
    return {
      label: t(`members.${action}`),
      isLoading: mutation.isPending && mutation.variables.method === memberRequest.method,
      onPress: () => mutation.mutate(memberRequest, {onSuccess: handleSuccess}),
    };
  }

  if (isConfirmingRemoval) {
    return (
      <BottomSheet
        isVisible
        onClose={onClose}
        title={t('members.removeTitle', {name})}
        message={t('members.removeMessage')}
        footer={
          <>
            <Button variant="danger" {...createActionProps('remove', {method: 'delete'})} />
            <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
          </>
        }>
        <LastSyncBanner lastSyncAt={member.lastSyncAt} />
        {errorBanner}
      </BottomSheet>
    );
  }

  const isPending = member.state === 'pending';
  const footer = isPending ? (
    <>
      <Button {...createActionProps('approve', {method: 'post', path: '/approve', body: {role}})} />
      <Button variant="secondary" {...createActionProps('decline', {method: 'delete'})} />
    </>
  ) : (
    <>
      <Button isDisabled={role === member.role} {...createActionProps('changeRole', {method: 'patch', body: {role}})} />
      {member.id !== session.member.id && (
        <Button
          variant="dangerText"
          label={t('members.removeFromClinic')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </>
  );

  return (
    <BottomSheet isVisible onClose={onClose} title={name} message={member.email} footer={footer}>
      {isPending && <Banner message={t('members.approvalWarning')} />}
      <RoleChoice clinicKind={session.clinic.kind} value={role} onChange={setRole} />
      {errorBanner}
    </BottomSheet>
  );
}
