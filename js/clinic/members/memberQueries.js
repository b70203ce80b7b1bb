import {keepPreviousData, useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useApiRequest} from '../../account/useApiRequest';
import {useSqlQuery} from '../../storage/queryHooks';
import {useSyncNow} from '../../sync/syncHooks';

const MEMBERS_QUERY_KEY = 'serverMembers';
const INVITE_CODE_QUERY_KEY = ['inviteCode'];

export function usePendingMemberCount() {
  const {data} = useSqlQuery({
    types: ['member'],
    sql: "SELECT COUNT(*) AS member_count FROM members WHERE state = 'pending'",
  });
  return data?.[0].memberCount ?? 0;
}

/** The server's member list, which has emails and sync times. It is fetched again when a synced member changes. */
export function useMembers() {
  const request = useApiRequest();
  const {data: syncedMembers} = useSqlQuery({types: ['member'], sql: 'SELECT data FROM members ORDER BY id'});
  return useQuery({
    queryKey: [MEMBERS_QUERY_KEY, syncedMembers],
    queryFn: async () => (await request('get', '/members')).members,
    enabled: syncedMembers !== undefined,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}

/** A mutation that sends {method, path, body} to /members/{memberId} and refreshes the lists. */
export function useMemberMutation(memberId) {
  const request = useApiRequest();
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn: ({method, path = '', body}) => request(method, `/members/${memberId}${path}`, body),
    onSuccess() {
      queryClient.invalidateQueries({queryKey: [MEMBERS_QUERY_KEY]});
      syncNow();
    },
  });
}

export function useInviteCode() {
  const request = useApiRequest();
  return useQuery({
    queryKey: INVITE_CODE_QUERY_KEY,
    queryFn: async () => (await request('get', '/clinic')).inviteCode,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useReplaceInviteCode() {
  const request = useApiRequest();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => request('post', '/clinic/invite-code'),
    onSuccess: ({inviteCode}) => queryClient.setQueryData(INVITE_CODE_QUERY_KEY, inviteCode),
  });
}
