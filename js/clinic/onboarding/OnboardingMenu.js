import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSignOut} from '../../account/useSignOut';
import {OverflowMenu} from '../../components';

/** The account actions for a user who has no access to Settings yet. */
export function OnboardingMenu() {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const confirmSignOut = useSignOut();
  return (
    <OverflowMenu
      items={[
        {label: t('signOut.submit'), icon: 'logout', onPress: confirmSignOut},
        {
          label: t('deleteAccount.title'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ]}
    />
  );
}
