import type { ApplicationStatus } from '@engawa/core';
import type { PostingId } from './postings';
import type { StudentId } from './students';

type DemoApplication = [
  postingId: PostingId,
  studentId: StudentId,
  status: ApplicationStatus,
  submittedDay: number,
];

export const APPLICATIONS: DemoApplication[] = [
  ['shiori-design-week', 'sora-aoki', 'interview', -7],
  ['akari-route-intern', 'sora-aoki', 'reviewing', -5],
  ['minamo-support', 'sora-aoki', 'submitted', -2],
  ['yuge-barista', 'sora-aoki', 'offer', -14],
  ['suzunari-design-week', 'sora-aoki', 'rejected', -28],
  ['tomoshibi-podcast', 'sora-aoki', 'withdrawn', -22],

  ['minamo-data-sprint', 'hana-kudo', 'submitted', -1],
  ['minamo-data-sprint', 'riku-endo', 'submitted', -1],
  ['minamo-data-sprint', 'yuma-takeuchi', 'submitted', -2],
  ['minamo-data-sprint', 'hinata-ono', 'submitted', -2],
  ['minamo-data-sprint', 'tomoya-chiba', 'submitted', -3],
  ['minamo-data-sprint', 'kai-morita', 'reviewing', -3],
  ['minamo-data-sprint', 'minato-saito', 'reviewing', -5],
  ['minamo-data-sprint', 'tsumugi-ota', 'reviewing', -6],
  ['minamo-data-sprint', 'rin-hayashi', 'interview', -8],
  ['minamo-data-sprint', 'haruto-iwata', 'interview', -9],
  ['minamo-data-sprint', 'asahi-goto', 'offer', -12],
  ['minamo-data-sprint', 'ritsu-fukuda', 'rejected', -11],
  ['minamo-data-sprint', 'akari-shimizu', 'withdrawn', -10],
  ['minamo-engineer', 'sota-kimura', 'offer', -20],
  ['minamo-engineer', 'kanata-nakagawa', 'reviewing', -4],
  ['minamo-design-intern', 'noa-ishida', 'submitted', -1],
];
