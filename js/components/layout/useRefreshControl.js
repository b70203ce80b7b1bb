import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../../theme/theme';
import {useSnackbar} from '../overlays/SnackbarProvider';

/** Returns a RefreshControl that spins until the promise of onRefresh settles, or undefined without onRefresh. */
export function useRefreshControl(onRefresh) {
  const {colors} = useTheme();
  const {showError} = useSnackbar();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } catch (error) {
      showError(error);
    } finally {
      setIsRefreshing(false);
    }
  }

  return onRefresh ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
}
