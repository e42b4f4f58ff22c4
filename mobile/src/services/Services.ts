import type { ComponentType } from 'react';
import type { Backend } from '../data/backend';
import type { AnswerEditor } from './entrySheets/AnswerEditor';
import type { FileSharer } from './media/FileSharer';
import type { MediaPicker } from './media/MediaPicker';
import type { MediaStore } from './media/MediaStore';
import type { Calendar } from './meetings/Calendar';
import type { DateTimePicker } from './meetings/DateTimePicker';
import type { QrScanner } from './qr/QrScanner';
import type { Notifier } from './notifications/Notifier';
import type { PushRegistrar } from './notifications/PushRegistrar';
import type { HtmlPreviewProps, PdfPrinter } from './resumePdf/PdfPrinter';

export interface CrashReporter {
  record(error: Error): void;
}

export interface OperatorConfig {
  operatorName: string;
  /** An email address. */
  operatorContact: string;
  /** Where the public pages are served, without a trailing slash. */
  webUrl: string;
}

/** What works the same in production and in a development build on a phone. */
export interface PhoneServices {
  backend: Backend;
  mediaStore: MediaStore;
  mediaPicker: MediaPicker;
  fileSharer: FileSharer;
  calendar: Calendar;
  DateTimePicker: DateTimePicker;
  qrScanner: QrScanner;
  notifier: Notifier;
  pdfPrinter: PdfPrinter;
  AnswerEditor: AnswerEditor;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}

/** Everything that the app gets from outside. An entry point builds it and passes it to `App`. */
export interface Services extends PhoneServices {
  config: OperatorConfig;
  crashReporter: CrashReporter;
  pushRegistrar: PushRegistrar;
}
