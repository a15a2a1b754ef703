import { useServices } from '@/context/ServicesContext';
import { showNotice, type NoticeId } from '@/store/noticeSlice';

import { useAppDispatch } from './storeHooks';

/** The system's screens as event handlers; each shows a notice when it fails. */
export function useSystemActions() {
  const { system } = useServices();
  const dispatch = useAppDispatch();

  const reportFailure = (action: Promise<void>, noticeId: NoticeId) =>
    action.catch(() => void dispatch(showNotice(noticeId)));

  return {
    openWebPage: (url: string) => reportFailure(system.openWebPage(url), 'openFailed'),
    openUrl: (url: string) => reportFailure(system.openUrl(url), 'openFailed'),
    openAppSettings: () => reportFailure(system.openAppSettings(), 'openFailed'),
    shareText: (text: string) => reportFailure(system.shareText(text), 'shareFailed'),
  };
}
