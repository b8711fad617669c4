import { DeadEnd } from '@/components/shell/DeadEnd';
import { t } from '@/utils/i18n';

/** A ringing alarm covers every route, this one too. A link can never make one ring. */
export default function AlarmRoute() {
  return <DeadEnd title={t('alarms.silent.title')} body={t('alarms.silent.body')} />;
}
