import {
  applyNotificationTable,
  type Language,
  type NotificationTable,
  type PushNotification,
} from '@engawa/core';

export interface NotificationText {
  title: string;
  body: string;
}

const ENGLISH_TEXT: NotificationTable<NotificationText> = {
  offer: ({ companyName }) => ({ title: 'New offer', body: `${companyName} would like to talk with you.` }),
  want_to_talk: ({ studentName }) => ({
    title: 'Want to talk',
    body: `${studentName} would like to talk with your company.`,
  }),
  match: ({ counterpartName }) => ({
    title: "It's a match",
    body: `You can now chat with ${counterpartName}.`,
  }),
  application: ({ studentName, postingTitle, change }) => ({
    title: postingTitle,
    body: {
      submitted: `${studentName} applied.`,
      withdrawn: `${studentName} withdrew their application.`,
      offer_accepted: `${studentName} accepted your job offer.`,
      offer_declined: `${studentName} declined your job offer.`,
    }[change],
  }),
  application_status: ({ companyName, postingTitle }) => ({
    title: companyName,
    body: `There's an update on your application for ${postingTitle}.`,
  }),
  message: ({ senderName, text }) => ({ title: senderName, body: text || 'Sent a photo.' }),
  meeting: ({ counterpartName, change }) => ({
    title: counterpartName,
    body: {
      proposed: 'Suggested times to meet. Pick one that suits you.',
      confirmed: 'Confirmed a time to meet.',
      declined: "Can't make any of the suggested times.",
      cancelled: 'Cancelled the meeting.',
    }[change],
  }),
  event: ({ eventTitle, change }) => ({
    title: eventTitle,
    body: { updated: 'The details of this event have changed.', cancelled: 'This event was cancelled.' }[
      change
    ],
  }),
};

const JAPANESE_TEXT: NotificationTable<NotificationText> = {
  offer: ({ companyName }) => ({
    title: 'オファーが届きました',
    body: `${companyName}から、トークのお誘いが届いています。`,
  }),
  want_to_talk: ({ studentName }) => ({
    title: '「話したい」が届きました',
    body: `${studentName}さんがトークを希望しています。`,
  }),
  match: ({ counterpartName }) => ({
    title: 'マッチしました',
    body: `「${counterpartName}」とのトークが始まりました。`,
  }),
  application: ({ studentName, postingTitle, change }) => ({
    title: postingTitle,
    body: {
      submitted: `${studentName}さんから応募がありました。`,
      withdrawn: `${studentName}さんが応募を取り下げました。`,
      offer_accepted: `${studentName}さんが内定を承諾しました。`,
      offer_declined: `${studentName}さんが内定を辞退しました。`,
    }[change],
  }),
  application_status: ({ companyName, postingTitle }) => ({
    title: companyName,
    body: `「${postingTitle}」の選考状況が更新されました。`,
  }),
  message: ({ senderName, text }) => ({ title: senderName, body: text || '写真を送信しました。' }),
  meeting: ({ counterpartName, change }) => ({
    title: counterpartName,
    body: {
      proposed: '面談の候補日時が届きました。都合のよい日時を選んでください。',
      confirmed: '面談の日時が決まりました。',
      declined: '都合の合う候補日時がありませんでした。',
      cancelled: '面談がキャンセルされました。',
    }[change],
  }),
  event: ({ eventTitle, change }) => ({
    title: eventTitle,
    body: { updated: 'イベントの内容が変更されました。', cancelled: 'イベントが中止になりました。' }[change],
  }),
};

const TEXT_BY_LANGUAGE = { en: ENGLISH_TEXT, ja: JAPANESE_TEXT };

/** APNs and FCM refuse a payload over 4 KB, and a code point takes up to 6 bytes as JSON. */
const MAX_TEXT_CODE_POINTS = 150;

function truncateText(text: string): string {
  const codePoints = [...text];
  return codePoints.length > MAX_TEXT_CODE_POINTS
    ? `${codePoints.slice(0, MAX_TEXT_CODE_POINTS).join('')}…`
    : text;
}

export function buildNotificationText(notification: PushNotification, language: Language): NotificationText {
  const { title, body } = applyNotificationTable(TEXT_BY_LANGUAGE[language], notification);
  return { title: truncateText(title), body: truncateText(body) };
}
