import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSession} from '../account/session/sessionHooks';
import {usePendingMemberCount} from '../clinic/members/memberQueries';
import {ErrorBoundary, TabBannerContext, useHardwareBackPress} from '../components';
import {useCodeSetUpdate} from '../evaluations/diagnoses/useCodeSetUpdate';
import {SyncBanner} from '../sync/SyncBanner';
import {LAB_TABS, PRACTICE_TABS} from './homeTabs';
import {TabBar} from './TabBar';

const syncBanner = <SyncBanner />;

/** Shows the tab named by route.params.tab. A tab mounts when first selected and then keeps its state. */
export function HomeScreen({navigation, route}) {
  const {isLab, isAdmin} = useSession();
  const pendingMemberCount = usePendingMemberCount();
  const tabs = isLab ? LAB_TABS : PRACTICE_TABS;
  const selectedName = (tabs.find((tab) => tab.name === route.params?.tab) ?? tabs[0]).name;
  const [mountedNames, setMountedNames] = useState([selectedName]);
  if (!mountedNames.includes(selectedName)) {
    setMountedNames([...mountedNames, selectedName]);
  }
  useHardwareBackPress(() => selectTab(tabs[0].name), useIsFocused() && selectedName !== tabs[0].name);
  useCodeSetUpdate();

  function selectTab(name) {
    Keyboard.dismiss();
    navigation.setParams({tab: name});
  }

  return (
    <View style={styles.visible}>
      {tabs
        .filter(({name}) => mountedNames.includes(name))
        .map(({name, screen}) => (
          <View key={name} style={name === selectedName ? styles.visible : styles.hidden}>
            <TabBannerContext.Provider value={name === selectedName ? syncBanner : null}>
              <ErrorBoundary>{screen}</ErrorBoundary>
            </TabBannerContext.Provider>
          </View>
        ))}
      <TabBar
        tabs={tabs.map((tab) => ({...tab, hasBadge: tab.name === 'settings' && isAdmin && pendingMemberCount > 0}))}
        selectedName={selectedName}
        onSelect={selectTab}
      />
    </View>
  );
}

const styles = StyleSheet.create({visible: {flex: 1}, hidden: {display: 'none'}});
