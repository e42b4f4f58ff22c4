import type { ResumeSectionName } from '@engawa/core';
import type { ComponentType, ReactElement } from 'react';
import { useLoadedProfile } from '../../data/resume/useLoadedProfile';
import type { ScreenProps } from '../../navigation/rootParams';
import { BasicInfoEditor } from './editors/BasicInfoEditor';
import { CriteriaEditor } from './editors/CriteriaEditor';
import type { EditorProps } from './editors/EditorScreen';
import { EducationEditor } from './editors/EducationEditor';
import { JobHuntStatusEditor } from './editors/JobHuntStatusEditor';
import { MotivationEditor } from './editors/MotivationEditor';
import { QualificationsEditor } from './editors/QualificationsEditor';
import { SelfPrEditor } from './editors/SelfPrEditor';
import { WorkHistoryEditor } from './editors/WorkHistoryEditor';

const EDITORS: Record<ResumeSectionName, ComponentType<EditorProps>> = {
  basicInfo: BasicInfoEditor,
  education: EducationEditor,
  workHistory: WorkHistoryEditor,
  qualifications: QualificationsEditor,
  selfPr: SelfPrEditor,
  jobHuntStatus: JobHuntStatusEditor,
  criteria: CriteriaEditor,
  motivation: MotivationEditor,
};

export function ResumeSectionScreen({ route }: ScreenProps<'ResumeSection'>): ReactElement {
  const Editor = EDITORS[route.params.section];
  return <Editor profile={useLoadedProfile()} />;
}
