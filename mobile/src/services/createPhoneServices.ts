import type { Backend } from '../data/backend';
import { createMediaStore } from '../data/media/createMediaStore';
import { PhoneAnswerEditor } from './entrySheets/PhoneAnswerEditor';
import { phoneFileSharer } from './media/phoneFileSharer';
import { phoneMediaPicker } from './media/phoneMediaPicker';
import { sendPhoneFile } from './media/sendPhoneFile';
import { phoneCalendar } from './meetings/phoneCalendar';
import { PhoneDateTimePicker } from './meetings/PhoneDateTimePicker';
import { phoneQrScanner } from './qr/phoneQrScanner';
import { expoNotifier } from './notifications/expoNotifier';
import { PhoneHtmlPreview } from './resumePdf/PhoneHtmlPreview';
import { phonePdfPrinter } from './resumePdf/phonePdfPrinter';
import type { PhoneServices } from './Services';

export function createPhoneServices(backend: Backend): PhoneServices {
  return {
    backend,
    mediaStore: createMediaStore(backend, sendPhoneFile),
    mediaPicker: phoneMediaPicker,
    fileSharer: phoneFileSharer,
    calendar: phoneCalendar,
    DateTimePicker: PhoneDateTimePicker,
    qrScanner: phoneQrScanner,
    notifier: expoNotifier,
    pdfPrinter: phonePdfPrinter,
    AnswerEditor: PhoneAnswerEditor,
    HtmlPreview: PhoneHtmlPreview,
  };
}
