import {useTranslation} from 'react-i18next';
import {PageIntro} from '../../account/PageIntro';
import {useSession} from '../../account/session/sessionHooks';
import {CardList, ListRow, Screen, ScrollBody, Text} from '../../components';
import {OnboardingMenu} from './OnboardingMenu';

export function ChooseClinicScreen({navigation}) {
  const {t} = useTranslation('clinic');
  const {user} = useSession();
  return (
    <Screen leading="none" actions={<OnboardingMenu />}>
      <ScrollBody gap={16}>
        <PageIntro title={t('choose.title')} message={t('choose.message')} />
        <CardList>
          <ListRow
            icon="account-multiple-plus-outline"
            title={t('choose.joinTitle')}
            subtitle={t('choose.joinMessage')}
            onPress={() => navigation.navigate('JoinClinic')}
          />
          <ListRow
            icon="hospital-building"
            title={t('choose.createTitle')}
            subtitle={t('choose.createMessage')}
            onPress={() => navigation.navigate('CreateClinic')}
          />
        </CardList>
        <Text variant="caption" color="secondaryText" align="center">
          {t('choose.signedInAs', {email: user?.email})}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
