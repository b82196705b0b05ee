import { deferScreen } from '@/components/shell/deferred';

export default deferScreen('EmailSettingsScreen');
