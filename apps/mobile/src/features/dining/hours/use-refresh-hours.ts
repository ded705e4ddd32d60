import { useContentRefresh } from '../../../data/content/use-content-refresh';
import { useToasts } from '../../../ui/toast-store';

/** Returns a function that checks for new content now, and reports the outcome in a toast. */
export function useRefreshHours(): () => Promise<void> {
  const { refresh } = useContentRefresh();
  const { showToast } = useToasts();
  return async () => {
    const isRefreshed = await refresh();
    showToast({
      message: isRefreshed
        ? 'Hours and menus are up to date'
        : 'Couldn’t refresh. Check your connection and try again.',
    });
  };
}
