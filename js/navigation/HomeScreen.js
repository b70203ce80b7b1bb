import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Screen as NativeScreen, ScreenContainer} from 'react-native-screens';
import {useSession} from '../account/session/sessionHooks';
import {usePendingMemberCount} from '../clinic/members/memberQueries';
import {ErrorBoundary, TabBannerContext, useHardwareBackPress} from '../components';
import {useCodeSetUpdate} from '../evaluations/diagnoses/useCodeSetUpdate';
import {SyncBanner} from '../sync/SyncBanner';
import {LAB_TABS, PRACTICE_TABS} from './homeTabs';
import {TabBar} from './TabBar';

const ACTIVITY_STATES = {inactive: 0, active: 2};
const syncBanner = <SyncBanner />;

function Tab({isSelected, children}) {
  return (
    <NativeScreen
      enabled
      activityState={isSelected ? ACTIVITY_STATES.active : ACTIVITY_STATES.inactive}
      style={StyleSheet.absoluteFill}>
      <View collapsable={false} aria-hidden={!isSelected} style={styles.fill}>
        <TabBannerContext.Provider value={isSelected ? syncBanner : null}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </TabBannerContext.Provider>
      </View>
    </NativeScreen>
  );
}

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
    <View style={styles.fill}>
      {/* Unlike display: 'none', an inactive native screen keeps its views and their scroll positions. */}
      <ScreenContainer hasTwoStates style={styles.fill}>
        {tabs
          .filter(({name}) => mountedNames.includes(name))
          .map(({name, screen}) => (
            <Tab key={name} isSelected={name === selectedName}>
              {screen}
            </Tab>
          ))}
      </ScreenContainer>
      <TabBar
        tabs={tabs.map((tab) => ({...tab, hasBadge: tab.name === 'settings' && isAdmin && pendingMemberCount > 0}))}
        selectedName={selectedName}
        onSelect={selectTab}
      />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
