import type { WritingTopic } from '@engawa/core';
import { GuidedAnswerScreen } from '../../screens/guidance/GuidedAnswerScreen';
import { GuidedSelfPrScreen } from '../../screens/guidance/GuidedSelfPrScreen';
import type { RouteTable } from '../RouteTable';

export type GuidanceRouteParams = {
  GuidedSelfPr: undefined;
  GuidedAnswer: { entrySheetId: string; questionIndex: number; topic: WritingTopic };
};

export const GUIDANCE_ROUTES: RouteTable<GuidanceRouteParams> = {
  GuidedSelfPr: { component: GuidedSelfPrScreen, audience: 'student' },
  GuidedAnswer: { component: GuidedAnswerScreen, audience: 'student' },
};
