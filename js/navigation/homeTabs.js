import {SettingsScreen} from '../settings/SettingsScreen';

const settingsTab = {name: 'settings', icon: 'cog-outline', selectedIcon: 'cog', screen: <SettingsScreen />};

export const PRACTICE_TABS = [settingsTab];
export const LAB_TABS = [settingsTab];
