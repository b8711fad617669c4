import type { Device } from '@/services/system/ports';
import { t } from '@/utils/i18n';

/** Rejects when no mail app opens. RFC 6068 wants each line break as CR LF. */
export async function openMailDraft(device: Device, address: string, text: string): Promise<void> {
  const subject = encodeURIComponent(t('feedback.subject', { version: device.appVersion }));
  const body = encodeURIComponent(text.replace(/\r?\n/g, '\r\n'));
  await device.openUrl(`mailto:${address}?subject=${subject}&body=${body}`);
}
